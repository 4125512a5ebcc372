import { findLastIntakeTime, type Task } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../shared/ui';
import { useInstantPhrase } from './useInstantPhrase';

export function LastIntakeText({ medicationTasks }: { medicationTasks: Task[] }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatInstant = useInstantPhrase();
  const takenAt = findLastIntakeTime(medicationTasks);
  return (
    <Text variant="secondary" color="textMuted" align="center">
      {takenAt ? t('dose.lastIntake', { when: formatInstant(takenAt) }) : t('dose.noIntake')}
    </Text>
  );
}
