import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../features/settings/account';
import { useFormatter } from '../../shared/localisation';

export function useDeviceLabels(device: SignedInDevice): { name: string; lastUse: string } {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatter();
  return {
    name: device.deviceName || t(`devices.${device.client}`),
    lastUse: t('devices.lastUsed', { time: formatDateTime(device.lastUsedAt) }),
  };
}
