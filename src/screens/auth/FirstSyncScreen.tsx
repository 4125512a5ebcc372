import { spacing } from '@senda/theme';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncNow, useSyncStatus } from '../../features/sync/hooks';
import { ErrorState, Illustration, ProgressBar, Screen, TabHeader, Text } from '../../shared/ui';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const syncNow = useSyncNow();
  const { firstSyncProgress, errorCode, isOffline } = useSyncStatus();
  const error = isOffline ? 'network_error' : errorCode;
  const header = <TabHeader title={t('common:appName')} actions={<EmergencyButton />} />;

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={syncNow} />

        <SignOutButton />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.content}>
        <Illustration icon={CloudDownload} />
        <Text variant="title" align="center" isHeading>
          {t('firstSync.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('firstSync.message')}
        </Text>
        <ProgressBar progress={firstSyncProgress} label={t('firstSync.title')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
});
