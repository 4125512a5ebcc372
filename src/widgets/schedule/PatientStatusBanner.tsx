import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../features/sync/hooks';
import { Banner } from '../../shared/ui';

/** Renders nothing while follow-up is active. */
export function PatientStatusBanner(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { status } = usePatient();
  if (status === 'active') {
    return null;
  }
  return (
    <Banner
      icon={CirclePause}
      title={t(`patientStatus.${status}.title`)}
      message={t(`patientStatus.${status}.message`)}
    />
  );
}
