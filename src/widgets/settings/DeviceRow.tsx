import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../features/settings/account';
import { ListRow } from '../../shared/ui';
import { DeviceSignOutSheet } from './DeviceSignOutSheet';
import { useDeviceLabels } from './useDeviceLabels';

export function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation('settings');
  const { name, lastUse } = useDeviceLabels(device);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = device.client === 'web' ? Monitor : Smartphone;

  if (device.isCurrent) {
    return <ListRow icon={icon} tone="success" title={name} subtitle={t('devices.current')} />;
  }
  return (
    <>
      <ListRow icon={icon} title={name} subtitle={lastUse} onPress={() => setIsSheetOpen(true)} />
      <DeviceSignOutSheet
        device={device}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
