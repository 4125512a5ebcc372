import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import type { Alert } from './queries';

/** Says that an alert groups repeats, or that the patient retracted what raised it. */
export function AlertAnnotations({ alert: { occurrences } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatRelative } = useFormat();
  const latestRepeat = occurrences.slice(1).at(-1);
  const retractedCount = occurrences.filter(occurrence => occurrence.retractedAt).length;

  return (
    <>
      {latestRepeat && (
        <Text size="xs" fw={600}>
          {t('repeats', { count: occurrences.length, time: formatRelative(latestRepeat.raisedAt) })}
        </Text>
      )}
      {retractedCount > 0 && (
        <Text size="xs" fw={600}>
          {retractedCount === occurrences.length
            ? t('retracted')
            : t('partlyRetracted', { count: retractedCount })}
        </Text>
      )}
    </>
  );
}
