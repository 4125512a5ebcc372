import { isApiError } from '@senda/api-client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../shared/ui';

const TOO_MANY_REQUESTS = 429;

/** A blocked attempt has the same title as a wrong code, so it reveals nothing about the code. */
export function CodeErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('auth');
  const isBlocked = isApiError(error) && error.status === TOO_MANY_REQUESTS;
  if (isBlocked || isApiError(error, 'code_invalid')) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('errors.code_invalid')}
        message={t(isBlocked ? 'code.blockedHelp' : 'code.rejectedHelp')}
      />
    );
  }
  return <ErrorBanner error={error} />;
}
