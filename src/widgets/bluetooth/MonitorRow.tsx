import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Monitor } from '../../features/bluetooth/monitorProfiles';
import { ListRow } from '../../shared/ui';
import { getMonitorIcon } from './monitorAppearance';

interface MonitorRowProps {
  monitor: Monitor;
  /** Default: the kind of monitor. */
  subtitle?: string;
  onPress?: () => void;
}

export function MonitorRow({ monitor, subtitle, onPress }: MonitorRowProps): ReactElement {
  const { t } = useTranslation('bluetooth');
  return (
    <ListRow
      icon={getMonitorIcon(monitor.kind)}
      title={monitor.name ?? t('unnamedMonitor')}
      subtitle={subtitle ?? t(`kinds.${monitor.kind}`)}
      onPress={onPress}
    />
  );
}
