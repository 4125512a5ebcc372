import { Volume2, VolumeOff } from 'lucide-react';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../shared/ui';
import { isSoundAllowed, subscribeToSoundPermission } from './alarmSound';

export function SoundStatus(): ReactNode {
  const { t } = useTranslation('alerts');
  const isAllowed = useSyncExternalStore(subscribeToSoundPermission, isSoundAllowed);

  return isAllowed ? (
    <StatusBadge tone="success" icon={Volume2}>
      {t('sound.on')}
    </StatusBadge>
  ) : (
    <StatusBadge tone="warning" icon={VolumeOff}>
      {t('sound.off')}
    </StatusBadge>
  );
}
