import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { useProfessional } from '../../shared/session';
import { Banner } from '../../shared/ui';
import { useCentreSettings } from './useCentreSettings';

/** Until the first run ends, takes an administrator to it and tells anyone else what is missing. */
export function SetupNotice(): ReactNode {
  const { t } = useTranslation('centre');
  const { isAdministrator } = useProfessional();
  const { data: settings } = useCentreSettings();

  if (!settings || settings.contentApprovedAt) {
    return null;
  }
  return isAdministrator ? (
    <Navigate to="/setup" replace />
  ) : (
    <Banner tone="warning">{t('errors.centre_setup_incomplete')}</Banner>
  );
}
