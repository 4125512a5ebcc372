import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedInDevices } from '../../features/settings/account';
import { Banner, ListCard, QueryState, Screen, SkeletonRows, StackHeader } from '../../shared/ui';
import { DeviceRow } from '../../widgets/settings/DeviceRow';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useSignedInDevices();
  return (
    <Screen header={<StackHeader title={t('devices.title')} />} onRefresh={() => query.refetch()}>
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {devices => (
          <>
            <ListCard>
              {devices.map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </ListCard>
            <Banner
              tone="neutral"
              icon={Info}
              message={t(devices.length > 1 ? 'devices.help' : 'devices.noOthers')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
