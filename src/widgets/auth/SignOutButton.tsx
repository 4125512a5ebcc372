import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../features/session/hooks';
import { useOptionalPatient } from '../../features/sync/hooks';
import { Banner, Button, ConfirmSheet } from '../../shared/ui';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const { countUnsent, signOut } = useSessionActions();
  const hasPatientData = useOptionalPatient() !== null;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  async function openPrompt(): Promise<void> {
    setUnsentCount(await countUnsent());
    setIsPromptOpen(true);
  }

  return (
    <>
      <Button label={t('signOut.action')} icon={LogOut} variant="secondary" onPress={openPrompt} />
      <ConfirmSheet
        isOpen={isPromptOpen}
        title={t('signOut.title')}
        message={t(hasPatientData ? 'signOut.patientMessage' : 'signOut.message')}
        confirmLabel={t(unsentCount > 0 ? 'signOut.confirmWithLoss' : 'signOut.action')}
        cancelLabel={t('signOut.cancel')}
        isDestructive={unsentCount > 0}
        onConfirm={signOut}
        onClose={() => setIsPromptOpen(false)}
      >
        {unsentCount > 0 && (
          <Banner
            tone="danger"
            icon={CloudOff}
            title={t('signOut.unsentTitle', { count: unsentCount })}
            message={t('signOut.unsentMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
