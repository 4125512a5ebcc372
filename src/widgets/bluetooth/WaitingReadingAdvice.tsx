import { formatMeasurement } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairedMonitor } from '../../features/bluetooth/pairedMonitors';
import { useUrgentWaitingReadings } from '../../features/bluetooth/useUrgentWaitingReadings';
import { useMeasurementProtocol } from '../../features/measurements/hooks';
import { useFormatter } from '../../shared/localisation';
import { AdviceBanner } from '../measurements/AdviceBanner';

/** A waiting reading may be somebody else's, so it raises no alert; its advice must not wait too. */
export function WaitingReadingAdvice({ monitor }: { monitor: PairedMonitor }): ReactElement | null {
  const { t } = useTranslation('bluetooth');
  const { language, localizeText } = useFormatter();
  const urgentReading = useUrgentWaitingReadings(monitor).at(-1);
  const protocol = useMeasurementProtocol();
  if (!protocol) {
    return null;
  }
  const { title, advice } = protocol.steps.high_blood_pressure;
  return urgentReading ? (
    <AdviceBanner
      level="red"
      title={t('user.urgentTitle', { value: formatMeasurement(urgentReading.pressure, language) })}
      message={`${localizeText(title)}. ${localizeText(advice)}`}
    />
  ) : null;
}
