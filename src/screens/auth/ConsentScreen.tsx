import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionActions } from '../../features/session/hooks';
import { useOptionalCentre } from '../../features/sync/hooks';
import { Button, ErrorState, Screen, TabHeader } from '../../shared/ui';
import { ConsentForm } from '../../widgets/auth/ConsentForm';
import { ConsentTermsCard } from '../../widgets/auth/ConsentTermsCard';
import { FormIntro } from '../../widgets/auth/FormIntro';
import { OnboardingProgress } from '../../widgets/auth/OnboardingProgress';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { account } = useSession();
  const { postponeConsent, refreshAccount } = useSessionActions();
  const centre = useOptionalCentre();
  const isRenewal = account?.kind === 'patient' && account.consentStatus === 'outdated';
  return (
    <Screen
      header={<TabHeader title={t('consent.header')} actions={<EmergencyButton />} />}
      footer={centre && <ConsentForm consentVersion={centre.consentVersion} />}
    >
      {isRenewal ? (
        <>
          <FormIntro title={t('consent.renewalTitle')} message={t('consent.renewalMessage')} />
          <Button label={t('consent.postpone')} variant="tinted" onPress={postponeConsent} />
        </>
      ) : (
        <>
          <OnboardingProgress step={3} />
          <FormIntro title={t('consent.title')} message={t('consent.message')} />
        </>
      )}
      {centre ? (
        <ConsentTermsCard centre={centre} />
      ) : (
        <ErrorState error="network_error" onRetry={refreshAccount} />
      )}
      <Button
        label={t('consent.decline')}
        variant="plain"
        onPress={() => navigation.navigate('DeletionRequest')}
      />
      <SignOutButton />
    </Screen>
  );
}
