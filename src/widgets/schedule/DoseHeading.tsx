import {
  formatDoseQuantity,
  formatDoseTotal,
  formatMedicationName,
  type Task,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useTaskSubject } from '../../features/schedule/useTaskSubject';
import { Text } from '../../shared/ui';
import { SHEET_IMAGE_SIZE, SheetHeading } from './SheetHeading';
import { TaskIcon } from './TaskIcon';
import { useInstantPhrase } from './useInstantPhrase';

export function DoseHeading({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('schedule');
  const { isTravelling, home, homeCity } = useScheduleZones();
  const formatInstant = useInstantPhrase();
  const subject = useTaskSubject(task);
  const { dose, dueAt } = task;
  const strength = dose && !dose.extraUnits ? dose.strength : '';
  const total = dose && formatDoseTotal(dose, home.language);
  return (
    <SheetHeading
      image={<TaskIcon kind="dose" subject={subject} size={SHEET_IMAGE_SIZE} />}
      title={formatMedicationName({ name: subject.title, strength })}
    >
      {dose && (
        <Text color="textMuted" align="center">
          <Text variant="heading">{formatDoseQuantity(dose, home.language)}</Text>
          {total !== null && ` · ${total}`}
        </Text>
      )}
      {!task.isAsNeeded && (
        <Text color="textMuted" align="center">
          {t('dose.due', { when: formatInstant(dueAt) })}
          {isTravelling &&
            ` (${t('timeZone.homeTime', { time: home.formatTime(dueAt), city: homeCity })})`}
        </Text>
      )}
    </SheetHeading>
  );
}
