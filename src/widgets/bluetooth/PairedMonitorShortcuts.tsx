import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairedMonitors } from '../../features/bluetooth/usePairedMonitors';
import { ListCard } from '../../shared/ui';
import { MonitorRow } from './MonitorRow';

export function PairedMonitorShortcuts(): ReactElement | null {
  const { t } = useTranslation('bluetooth');
  const navigation = useNavigation();
  const { data: monitors = [] } = usePairedMonitors();
  if (monitors.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {monitors.map(monitor => (
        <MonitorRow
          key={monitor.id}
          monitor={monitor}
          subtitle={t(
            monitor.unassignedPayloads.length > 0 ? 'paired.readingsWaiting' : 'paired.read',
          )}
          onPress={() => navigation.navigate('MonitorReading', { monitor })}
        />
      ))}
    </ListCard>
  );
}
