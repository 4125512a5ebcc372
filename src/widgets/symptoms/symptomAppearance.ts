import {
  requiresEmergencyServices,
  requiresImmediateCall,
  type SymptomAction,
  type SymptomIconName,
  type SymptomReport,
} from '@senda/domain';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Droplet from 'lucide-react-native/icons/droplet';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import Footprints from 'lucide-react-native/icons/footprints';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speech from 'lucide-react-native/icons/speech';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Toilet from 'lucide-react-native/icons/toilet';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../shared/ui';

export const SYMPTOM_ICONS: Record<SymptomIconName, IconComponent> = {
  thermometer: Thermometer,
  toilet: Toilet,
  frown: FaceSlightlyFrowning,
  waves: WavesArrowUp,
  mouth: Speech,
  spots: Grip,
  hand: Hand,
  bolt: Zap,
  wind: Wind,
  battery: BatteryLow,
  hourglass: Hourglass,
  sparkles: Sparkles,
  footprints: Footprints,
  droplet: Droplet,
  heart: HeartPulse,
  clipboard: ClipboardPen,
};

/** Picks the earliest deadline, so that "within 24 hours" never heads advice to call sooner. */
export function getHeadlineKey(report: SymptomReport): SymptomAction | 'emergency' | 'stopRule' {
  if (requiresEmergencyServices(report)) {
    return 'emergency';
  }
  if (requiresImmediateCall(report)) {
    return 'urgent';
  }
  return report.stopRules.length > 0 ? 'stopRule' : report.action;
}
