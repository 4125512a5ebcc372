import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { DeletionBadge } from '../../features/deletion/DeletionBadge';
import { useProfessional } from '../../shared/session';
import { EmptyState, PageHeader, SectionCard, TabLinks } from '../../shared/ui';

export function CentreLayout(): ReactNode {
  const { t } = useTranslation();
  const { isAdministrator } = useProfessional();

  return (
    <>
      <PageHeader title={t('navigation.centre')} />
      {isAdministrator ? (
        <>
          <TabLinks
            label={t('navigation.centre')}
            tabs={[
              { to: 'settings', label: t('centreTabs.settings') },
              { to: 'staff', label: t('centreTabs.staff') },
              { to: 'care-teams', label: t('centreTabs.careTeams') },
              {
                to: 'deletion-requests',
                label: t('centreTabs.deletionRequests'),
                badge: <DeletionBadge />,
              },
              { to: 'audit-log', label: t('centreTabs.auditLog') },
            ]}
          />
          <Outlet />
        </>
      ) : (
        <SectionCard>
          <EmptyState
            icon={Lock}
            title={t('states.unavailable')}
            description={t('states.administratorsOnly')}
          />
        </SectionCard>
      )}
    </>
  );
}
