import { isApiError } from '@senda/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionActions } from '../../features/session/hooks';
import { useOptionalCentre } from '../../features/sync/hooks';
import { Button, Checkbox, ErrorBanner, ErrorState, Screen, TabHeader } from '../../shared/ui';
import { ConsentTermsCard } from '../../widgets/auth/ConsentTermsCard';
import { FormIntro } from '../../widgets/auth/FormIntro';
import { OnboardingProgress } from '../../widgets/auth/OnboardingProgress';
import { SignOutButton } from '../../widgets/auth/SignOutButton';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { account } = useSession();
  const { acceptConsent, postponeConsent, refreshAccount } = useSessionActions();
  const centre = useOptionalCentre();
  const isRenewal = account?.kind === 'patient' && account.consentStatus === 'outdated';
  // The tick belongs to one version, so terms that change on screen have to be ticked again.
  const [checkedVersion, setCheckedVersion] = useState<number | null>(null);
  const isChecked = checkedVersion === centre?.consentVersion;
  const acceptance = useMutation({
    mutationFn: acceptConsent,
    onError: error => (isApiError(error, 'consent_outdated') ? refreshAccount() : undefined),
  });

  const footer = centre && (
    <>
      <ErrorBanner error={acceptance.error} />
      <Checkbox
        label={t('consent.checkbox')}
        isChecked={isChecked}
        onChange={() => setCheckedVersion(isChecked ? null : centre.consentVersion)}
      />
      <Button
        label={t('consent.action')}
        isDisabled={!isChecked}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ consentVersion: centre.consentVersion })}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('consent.header')} actions={<EmergencyButton />} />}
      footer={footer}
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
      <SignOutButton variant="plain" />
    </Screen>
  );
}
