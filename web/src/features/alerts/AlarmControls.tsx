import { Button } from '@mantine/core';
import { BellOff, BellRing } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../shared/ui';
import { playAlarmSound } from './alarmSound';
import { getNotificationPermission } from './browserNotifications';
import { SoundStatus } from './SoundStatus';

export function AlarmControls(): ReactNode {
  const { t } = useTranslation('alerts');
  const [permission, setPermission] = useState(getNotificationPermission);

  return (
    <>
      <SoundStatus />
      {permission === 'denied' && (
        <StatusBadge tone="warning" icon={BellOff}>
          {t('notifications.denied')}
        </StatusBadge>
      )}
      <Button variant="default" onClick={playAlarmSound}>
        {t('sound.test')}
      </Button>
      {permission === 'default' && (
        <Button
          leftSection={<BellRing size={18} />}
          onClick={() => void Notification.requestPermission().then(setPermission)}
        >
          {t('notifications.enable')}
        </Button>
      )}
    </>
  );
}
