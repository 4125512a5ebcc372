import type { AlertLevel } from '@senda/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from '../../shared/ui';

export const ALERT_APPEARANCES: Record<
  AlertLevel,
  { tone: 'danger' | 'warning'; icon: IconComponent }
> = {
  red: { tone: 'danger', icon: TriangleAlert },
  amber: { tone: 'warning', icon: CircleAlert },
};
