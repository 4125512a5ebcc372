import { classifyMeasurement, formatMeasurement, getMeasurementAlertLevel } from '@senda/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurementProtocol } from '../../features/measurements/hooks';
import type { SaveFailure } from '../../features/measurements/recordMeasurement';
import { useErrorMessage, useFormatter } from '../../shared/localisation';
import { Banner } from '../../shared/ui';
import { AdviceBanner } from './AdviceBanner';

/** Also shows the protocol step: a full disk must not hide the advice for a fever. */
export function SaveFailureBanner({ values, error }: SaveFailure): ReactElement {
  const { t } = useTranslation('measurements');
  const { language, localizeText } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const protocol = useMeasurementProtocol();
  const finding = protocol && classifyMeasurement(values, protocol.thresholds);
  return (
    <>
      {protocol && finding && (
        <AdviceBanner
          level={getMeasurementAlertLevel({ finding, isUnwell: null })}
          title={localizeText(protocol.steps[finding].title)}
          message={localizeText(protocol.steps[finding].advice)}
        />
      )}
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('entry.valueNotSaved', { value: formatMeasurement(values, language) })}
        message={getErrorMessage(error)}
      />
    </>
  );
}
