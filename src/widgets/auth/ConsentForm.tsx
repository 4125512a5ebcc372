import { isApiError } from '@senda/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../features/session/hooks';
import { Button, Checkbox, ErrorBanner } from '../../shared/ui';

export function ConsentForm({ consentVersion }: { consentVersion: number }): ReactElement {
  const { t } = useTranslation('auth');
  const { acceptConsent, refreshAccount } = useSessionActions();
  // The tick belongs to one version, so terms that change on screen have to be ticked again.
  const [checkedVersion, setCheckedVersion] = useState<number | null>(null);
  const isChecked = checkedVersion === consentVersion;
  const acceptance = useMutation({
    mutationFn: acceptConsent,
    onError: error => (isApiError(error, 'consent_outdated') ? refreshAccount() : undefined),
  });
  return (
    <>
      <ErrorBanner error={acceptance.error} />
      <Checkbox
        label={t('consent.checkbox')}
        isChecked={isChecked}
        onChange={() => setCheckedVersion(isChecked ? null : consentVersion)}
      />
      <Button
        label={t('consent.action')}
        isDisabled={!isChecked}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ consentVersion })}
      />
    </>
  );
}
