import type { MeasurementType } from '@senda/domain';
import type { ChartColorName } from '@senda/theme';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Smile from 'lucide-react-native/icons/smile';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../shared/ui';

export const MEASUREMENT_ICONS: Record<MeasurementType, IconComponent> = {
  temperature: Thermometer,
  weight: Weight,
  systolic_diastolic: Gauge,
  heart_rate: Heart,
  pain: Zap,
  general_condition: Smile,
};

export const MEASUREMENT_COLORS: Record<MeasurementType, ChartColorName> = {
  temperature: 'orange',
  weight: 'violet',
  systolic_diastolic: 'blue',
  heart_rate: 'magenta',
  pain: 'indigo',
  general_condition: 'teal',
};
