import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutDevice, type SignedInDevice } from '../../features/settings/account';
import { useFormatter } from '../../shared/localisation';
import { ConfirmSheet, ListRow, useToast } from '../../shared/ui';

export function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatter();
  const { showToast } = useToast();
  const signOutDevice = useSignOutDevice();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const name = device.deviceName || t(`devices.${device.client}`);
  const icon = device.client === 'web' ? Monitor : Smartphone;

  async function confirmSignOut(): Promise<void> {
    await signOutDevice(device.id);
    setIsPromptOpen(false);
    showToast({ message: t('devices.signedOut', { name }) });
  }

  if (device.isCurrent) {
    return <ListRow icon={icon} tone="success" title={name} subtitle={t('devices.current')} />;
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        subtitle={t('devices.lastUsed', { time: formatDateTime(device.lastUsedAt) })}
        onPress={() => setIsPromptOpen(true)}
      />
      <ConfirmSheet
        isOpen={isPromptOpen}
        title={t('devices.confirmTitle', { name })}
        message={t('devices.confirmMessage')}
        confirmLabel={t('devices.confirm')}
        isDestructive
        onConfirm={confirmSignOut}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
}
