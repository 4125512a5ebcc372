import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonitorProblem } from '../../features/bluetooth/monitorSession';
import { useServices } from '../../shared/services';
import { EmptyState, type IconComponent } from '../../shared/ui';

type Problem = MonitorProblem | 'nothing_found';

const PROBLEM_ICONS: Record<Problem, IconComponent> = {
  powered_off: BluetoothOff,
  unauthorized: ShieldOff,
  unsupported: BluetoothOff,
  location_off: MapPinOff,
  scan_failed: BluetoothSearching,
  nothing_found: BluetoothSearching,
  connection_failed: Unplug,
  disconnected: Unplug,
  timeout: Hourglass,
};

export function BluetoothProblem({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation(['bluetooth', 'common']);
  const { permissions } = useServices();
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    <EmptyState
      icon={PROBLEM_ICONS[problem]}
      tone="warning"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={problem === 'unauthorized' ? settingsAction : undefined}
    />
  );
}
