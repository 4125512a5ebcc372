import FolderHeart from 'lucide-react-native/icons/folder-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamThread } from '../../features/messages/teamThreads';
import type { ScreenProps } from '../../features/navigation';
import { IconButton, StackHeader } from '../../shared/ui';
import { ThreadLayout } from '../../widgets/messages/ThreadLayout';
import { UnsentReplyBanner } from '../../widgets/messages/UnsentReplyBanner';

/** A professional's conversation with one patient. */
export function PatientThreadScreen({
  route,
  navigation,
}: ScreenProps<'PatientThread'>): ReactElement {
  const { t } = useTranslation('messages');
  const { patientId, patientName } = route.params;
  const thread = useTeamThread(patientId);
  const recordButton = (
    <IconButton
      icon={FolderHeart}
      label={t('openRecord')}
      onPress={() => navigation.navigate('ProfessionalPatient', { patientId }, { pop: true })}
    />
  );
  return (
    <ThreadLayout
      thread={thread}
      header={<StackHeader title={patientName} actions={recordButton} />}
      notice={<UnsentReplyBanner entries={thread.query.data ?? []} />}
    />
  );
}
