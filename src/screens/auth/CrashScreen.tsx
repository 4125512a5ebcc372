import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalCentre } from '../../features/sync/hooks';
import { EmptyState, Screen, StackHeader } from '../../shared/ui';
import { CallTeamButton } from '../../widgets/symptoms/CallTeamButton';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const hasCentre = useOptionalCentre() !== null;
  return (
    <Screen header={navigation.canGoBack() ? <StackHeader /> : undefined}>
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:actions.retry'), icon: RotateCw, onPress: onRetry }}
      />
      {hasCentre && <CallTeamButton variant="dangerTinted" />}
    </Screen>
  );
}
