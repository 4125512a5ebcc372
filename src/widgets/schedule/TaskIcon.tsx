import type { TaskKind } from '@senda/domain';
import type { Tone } from '@senda/theme';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import type { TaskSubject } from '../../features/schedule/useTaskSubject';
import { IconCircle, type IconComponent } from '../../shared/ui';
import { MeasurementTypeIcon } from '../measurements/MeasurementTypeIcon';
import { DrugImage } from '../medications/DrugImage';

const KIND_APPEARANCES: Record<TaskKind, { icon: IconComponent; tone: Tone }> = {
  dose: { icon: Pill, tone: 'primary' },
  appointment: { icon: Stethoscope, tone: 'primary' },
  checkup: { icon: TestTube, tone: 'accent' },
  questionnaire: { icon: ListChecks, tone: 'accent' },
  measure: { icon: HeartPulse, tone: 'warning' },
};

interface TaskIconProps {
  kind: TaskKind;
  subject?: TaskSubject;
  size: number;
}

export function TaskIcon({ kind, subject, size }: TaskIconProps): ReactElement {
  if (subject?.product) {
    return <DrugImage medication={subject.product} size={size} />;
  }
  if (subject?.measurementType) {
    return <MeasurementTypeIcon type={subject.measurementType} size={size} />;
  }
  return <IconCircle {...KIND_APPEARANCES[kind]} size={size} />;
}
