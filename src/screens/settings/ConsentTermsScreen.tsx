import { getLocalDate } from '@senda/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../features/session/hooks';
import { useCentre, usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, Screen, StackHeader } from '../../shared/ui';
import { ConsentForm } from '../../widgets/auth/ConsentForm';
import { ConsentTermsCard } from '../../widgets/auth/ConsentTermsCard';

export function ConsentTermsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { formatDate } = useFormatter();
  const { account } = useSession();
  const centre = useCentre();
  const { consentAt, timeZone } = usePatient();
  const isOutdated = account?.kind === 'patient' && account.consentStatus === 'outdated';
  return (
    <Screen
      header={<StackHeader title={t('consent.title')} />}
      footer={isOutdated && <ConsentForm consentVersion={centre.consentVersion} />}
    >
      {isOutdated && <Banner tone="warning" icon={Info} title={t('auth:consent.renewalTitle')} />}
      {!isOutdated && consentAt !== null && (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t('consent.accepted', {
            date: formatDate(getLocalDate(consentAt, timeZone), 'long'),
          })}
        />
      )}
      <ConsentTermsCard centre={centre} />
      <Banner tone="neutral" icon={Info} message={t('consent.withdrawal')} />
    </Screen>
  );
}
