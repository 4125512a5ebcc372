import { addDays, getLocalDate, getLocalTime, toInstant } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntakeTime } from '../../features/schedule/useIntakeTime';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useNow } from '../../shared/services';
import { DateField, TimeField } from '../../shared/ui';

interface IntakeTimeFieldsProps {
  intakeTime: IntakeTime;
  /** The dose's due time, or null for an as-needed intake. */
  dueAt: string | null;
}

export function IntakeTimeFields({ intakeTime, dueAt }: IntakeTimeFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const { today, timeZone, formatTime, formatRelativeDay } = useScheduleZones().local;
  const { takenAt, isNow, isInFuture, setTakenAt } = intakeTime;
  const localDate = getLocalDate(takenAt, timeZone);
  const localTime = getLocalTime(takenAt, timeZone);
  const earliestDate = dueAt ? getLocalDate(dueAt, timeZone) : addDays(today, -1);
  const allowsEarlierDate = earliestDate < today;

  // At 00:20, a patient who picks 23:10 for last night's dose means yesterday.
  function selectTime(nextTime: string): void {
    const instant = toInstant(localDate, nextTime, timeZone);
    const isYesterday = allowsEarlierDate && Date.parse(instant) > now.getTime();
    setTakenAt(isYesterday ? toInstant(addDays(localDate, -1), nextTime, timeZone) : instant);
  }

  return (
    <>
      <TimeField
        label={t('dose.takenAt')}
        value={localTime}
        displayValue={isNow ? t('dose.now', { time: formatTime(takenAt) }) : undefined}
        error={isInFuture ? t('dose.futureTime') : undefined}
        onChange={selectTime}
      />
      {allowsEarlierDate && !isNow && (
        <DateField
          label={t('dose.takenOn')}
          value={localDate}
          displayValue={formatRelativeDay(localDate)}
          minimumDate={earliestDate}
          maximumDate={today}
          onChange={nextDate => setTakenAt(toInstant(nextDate, localTime, timeZone))}
        />
      )}
    </>
  );
}
