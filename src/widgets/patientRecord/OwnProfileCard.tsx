import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCentre, usePatient, useSyncStatus } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { ProfileCard } from '../settings/ProfileCard';

export function OwnProfileCard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { formatDateTime } = useFormatter();
  const { name } = usePatient();
  const { pendingCount, lastSyncedAt } = useSyncStatus();
  const details = [useCentre().name];
  if (pendingCount > 0) {
    details.push(t('profile.unsent', { count: pendingCount }));
  } else if (lastSyncedAt) {
    details.push(t('profile.synced', { time: formatDateTime(lastSyncedAt) }));
  }
  return (
    <ProfileCard name={name} details={details}>
      {children}
    </ProfileCard>
  );
}
