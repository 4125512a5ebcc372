import type { Tone } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertSource } from '../../features/navigation/params/symptoms';
import type { DeliveryState } from '../../features/symptoms/deliveryState';
import { useDeliveryState } from '../../features/symptoms/hooks';
import { useIsOffline } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, type IconComponent } from '../../shared/ui';
import { TeamHoursNotice } from './TeamHoursNotice';

const APPEARANCES: Record<DeliveryState['status'], { tone: Tone; icon: IconComponent }> = {
  notSent: { tone: 'danger', icon: CloudAlert },
  notReceived: { tone: 'warning', icon: CloudOff },
  received: { tone: 'primary', icon: Check },
  seen: { tone: 'success', icon: CheckCheck },
};

export function DeliveryStatus(source: AlertSource): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const { formatDateTime } = useFormatter();
  const state = useDeliveryState(source);
  const isOffline = useIsOffline();
  if (!state) {
    return null;
  }

  const time = 'since' in state ? formatDateTime(state.since) : '';
  const message =
    state.status === 'notReceived' && isOffline
      ? t('delivery.notReceived.offlineMessage')
      : t(`delivery.${state.status}.message`, { time });
  return (
    <Banner
      {...APPEARANCES[state.status]}
      title={t(`delivery.${state.status}.title`)}
      message={message}
    >
      <TeamHoursNotice />
    </Banner>
  );
}
