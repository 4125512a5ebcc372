import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairedMonitors } from '../../features/bluetooth/usePairedMonitors';
import { Banner } from '../../shared/ui';
import { WaitingReadingAdvice } from './WaitingReadingAdvice';

/** Also shown after the patient left the cardiac group: the readings would otherwise be unreachable. */
export function WaitingReadingsBanner(): ReactElement[] {
  const { t } = useTranslation('bluetooth');
  const navigation = useNavigation();
  const { data: monitors = [] } = usePairedMonitors();
  return monitors
    .filter(({ unassignedPayloads }) => unassignedPayloads.length > 0)
    .map(monitor => (
      <Fragment key={monitor.id}>
        <WaitingReadingAdvice monitor={monitor} />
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
      </Fragment>
    ));
}
