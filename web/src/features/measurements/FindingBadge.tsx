import {
  ALERT_TONES,
  getMeasurementAlertLevel,
  MEASUREMENT_FINDING_LABELS,
  type Measurement,
} from '@senda/domain';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { StatusBadge } from '../../shared/ui';

/** Renders nothing for a value in range. */
export function FindingBadge({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize } = useFormat();
  const level = getMeasurementAlertLevel(measurement);
  if (measurement.retractedAt) {
    return <StatusBadge tone="neutral">{t('retracted')}</StatusBadge>;
  }
  return (
    measurement.finding && (
      <StatusBadge
        tone={level ? ALERT_TONES[level] : 'primary'}
        icon={level ? TriangleAlert : undefined}
      >
        {localize(MEASUREMENT_FINDING_LABELS[measurement.finding])}
      </StatusBadge>
    )
  );
}
