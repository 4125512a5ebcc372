import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../features/session/hooks';
import { EmptyState, Screen } from '../../shared/ui';
import { SignOutButton } from '../../widgets/auth/SignOutButton';

export function TotpEnrolmentScreen(): ReactElement {
  const { t } = useTranslation(['professional', 'auth']);
  const { refreshAccount } = useSessionActions();
  return (
    <Screen>
      <EmptyState
        icon={ShieldCheck}
        title={t('totp.title')}
        message={t('auth:errors.totp_enrolment_required')}
        action={{ label: t('totp.checkAgain'), onPress: refreshAccount }}
      />
      <SignOutButton />
    </Screen>
  );
}
