import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairedMonitors } from '../../features/bluetooth/usePairedMonitors';
import { Banner } from '../../shared/ui';

/** Also shown after the patient left the cardiac group: the readings would otherwise be unreachable. */
export function WaitingReadingsBanner(): ReactElement | null {
  const { t } = useTranslation('bluetooth');
  const navigation = useNavigation();
  const monitor = usePairedMonitors().data?.find(
    ({ unassignedPayloads }) => unassignedPayloads.length > 0,
  );
  if (!monitor) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Users}
      title={t('paired.readingsWaiting')}
      message={t('waiting.message')}
      action={{
        label: t('waiting.action'),
        onPress: () => navigation.navigate('MonitorReading', { monitor }),
      }}
    />
  );
}
