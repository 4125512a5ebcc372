import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { getRetractionKind } from './alertAppearance';
import type { Alert } from './queries';

/** Says that an alert groups repeats, or that what raised it was retracted. */
export function AlertAnnotations({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { formatRelative } = useFormat();
  const { occurrences } = alert;
  const retractionKind = getRetractionKind(alert);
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
            ? t(`retraction.${retractionKind}.all`)
            : t(`retraction.${retractionKind}.some`, { count: retractedCount })}
        </Text>
      )}
    </>
  );
}
