import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '../../features/settings/account';
import { useOlderPhones } from '../../features/settings/useOlderPhones';
import { Banner, Button, ButtonRow, Text } from '../../shared/ui';
import { DeviceSignOutSheet } from './DeviceSignOutSheet';
import { useDeviceLabels } from './useDeviceLabels';

interface PhoneBannerProps {
  phone: SignedInDevice;
  onKeep: () => Promise<void>;
}

function PhoneBanner({ phone, onKeep }: PhoneBannerProps): ReactElement {
  const { t } = useTranslation('settings');
  const { name, lastUse } = useDeviceLabels(phone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Banner
      tone="warning"
      icon={Smartphone}
      title={t('devices.olderPhone.title')}
      message={t('devices.olderPhone.message')}
    >
      <Text variant="secondaryMedium">
        {name} · {lastUse}
      </Text>
      <ButtonRow>
        <Button
          label={t('devices.olderPhone.signOut')}
          size="compact"
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label={t('devices.olderPhone.keep')}
          variant="surface"
          size="compact"
          onPress={onKeep}
        />
      </ButtonRow>
      <DeviceSignOutSheet
        device={phone}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Banner>
  );
}

/** Asks about one phone at a time, and stays until the patient answers. */
export function OlderPhonePrompt(): ReactElement | null {
  const { phones, keepPhone } = useOlderPhones();
  const [phone] = phones;
  return phone ? (
    <PhoneBanner key={phone.id} phone={phone} onKeep={() => keepPhone(phone.id)} />
  ) : null;
}
