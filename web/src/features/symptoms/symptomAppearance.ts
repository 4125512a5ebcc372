import type { SymptomAction, SymptomIconName } from '@senda/domain';
import {
  BatteryLow,
  ClipboardPen,
  Droplet,
  FaceSlightlyFrowning,
  Footprints,
  Grip,
  Hand,
  HeartPulse,
  Hourglass,
  Sparkles,
  Speech,
  Thermometer,
  Toilet,
  WavesArrowUp,
  Wind,
  Zap,
  type LucideIcon,
} from 'lucide-react';
import type { Tone } from '../../shared/ui';

export const SYMPTOM_ICONS: Record<SymptomIconName, LucideIcon> = {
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

export const ACTION_TONES: Record<SymptomAction, Tone> = {
  selfcare: 'success',
  contact24h: 'warning',
  urgent: 'danger',
};
