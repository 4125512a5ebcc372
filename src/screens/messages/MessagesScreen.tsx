import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientThread } from '../../features/messages/patientThread';
import { TabHeader } from '../../shared/ui';
import { TeamHoursBanner } from '../../widgets/messages/TeamHoursBanner';
import { ThreadLayout } from '../../widgets/messages/ThreadLayout';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const thread = usePatientThread();
  return (
    <ThreadLayout
      thread={thread}
      header={<TabHeader title={t('title')} actions={<EmergencyButton />} />}
      notice={<TeamHoursBanner />}
    />
  );
}
