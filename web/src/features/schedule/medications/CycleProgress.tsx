import { Group, Text } from '@mantine/core';
import type { CycleDay } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import classes from './CycleProgress.module.css';

interface CycleProgressProps {
  cycleDay: CycleDay;
  /** The cycle keeps counting during a hold, but it has no next dose. */
  isHeld: boolean;
}

export function CycleProgress({ cycleDay, isHeld }: CycleProgressProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  const { cycleNumber, dayNumber, lengthDays, doseDays, isRestDay } = cycleDay;
  const nextDate = isRestDay ? cycleDay.nextDoseDate : cycleDay.nextRestDate;

  function getDayState(day: number): string {
    if (day === dayNumber) {
      return 'today';
    }
    if (!doseDays.includes(day)) {
      return 'rest';
    }
    return day < dayNumber ? 'past' : 'future';
  }

  return (
    <div>
      <Group justify="space-between" gap="0 12px">
        <Text size="xs" fw={600}>
          {t('cycle.position', { cycleNumber, dayNumber, lengthDays })}
        </Text>
        {nextDate && !isHeld && (
          <Text size="xs" c="dimmed">
            {t(isRestDay ? 'cycle.nextDose' : 'cycle.nextRest', {
              date: formatDate(nextDate, 'short'),
            })}
          </Text>
        )}
      </Group>
      <div aria-hidden className={classes.track}>
        {Array.from({ length: lengthDays }, (_, index) => (
          <span key={index} className={classes.day} data-state={getDayState(index + 1)} />
        ))}
      </div>
    </div>
  );
}
