import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, useErrorMessage } from '../../localisation';
import { Banner } from '../content/Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  isCompact?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({ error, isCompact = false, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === 'network_error';
  const Layout = isCompact ? Banner : EmptyState;
  return (
    <Layout
      icon={isOffline ? CloudOff : CircleAlert}
      tone="warning"
      title={t(isOffline ? 'errorState.offlineTitle' : 'errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** Shows a failed save beside its form. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />
  ) : null;
}
