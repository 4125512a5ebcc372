import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutDevice, type SignedInDevice } from '../../features/settings/account';
import { useOptionalPatient } from '../../features/sync/hooks';
import { Banner, ConfirmSheet, useToast } from '../../shared/ui';
import { useDeviceLabels } from './useDeviceLabels';

interface DeviceSignOutSheetProps {
  device: SignedInDevice;
  isOpen: boolean;
  onClose: () => void;
}

export function DeviceSignOutSheet({
  device,
  isOpen,
  onClose,
}: DeviceSignOutSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const { name } = useDeviceLabels(device);
  const { showToast } = useToast();
  const signOutDevice = useSignOutDevice();
  const hasReminders = useOptionalPatient() !== null && device.client === 'phone';

  async function confirmSignOut(): Promise<void> {
    await signOutDevice(device.id);
    onClose();
    showToast({ message: t('devices.signedOut', { name }) });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('devices.confirmTitle', { name })}
      message={t('devices.confirmMessage')}
      confirmLabel={t('devices.confirm')}
      isDestructive
      onConfirm={confirmSignOut}
      onClose={onClose}
    >
      {hasReminders && (
        <Banner
          tone="warning"
          icon={BellRing}
          title={t('devices.phoneWarning.title')}
          message={t('devices.phoneWarning.message')}
        />
      )}
    </ConfirmSheet>
  );
}
