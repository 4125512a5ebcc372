import type { MeasurementType } from '@senda/domain';
import { Gauge, Heart, Smile, Thermometer, Weight, Zap, type LucideIcon } from 'lucide-react';

export const MEASUREMENT_ICONS: Record<MeasurementType, LucideIcon> = {
  temperature: Thermometer,
  weight: Weight,
  systolic_diastolic: Gauge,
  heart_rate: Heart,
  pain: Zap,
  general_condition: Smile,
};
