import { getMeasurementAlertLevel, type Measurement } from '@senda/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../shared/ui';
import { getAlertTone } from './alertTone';

/** Renders nothing for a value in range. */
export function FindingBadge({ measurement }: { measurement: Measurement }): ReactElement | null {
  const { t } = useTranslation('measurements');
  if (measurement.retractedAt) {
    return <Badge label={t('retraction.badge')} />;
  }
  if (!measurement.finding) {
    return null;
  }
  const level = getMeasurementAlertLevel(measurement);
  return (
    <Badge
      label={t(`findings.${measurement.finding}`)}
      tone={getAlertTone(level)}
      icon={level ? TriangleAlert : undefined}
    />
  );
}
