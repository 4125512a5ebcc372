import type { MeasurementType } from '@senda/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Monitor } from '../../features/bluetooth/monitorProfiles';
import { useMonitorScan } from '../../features/bluetooth/useMonitorScan';
import { usePairedMonitors } from '../../features/bluetooth/usePairedMonitors';
import type { ScreenProps } from '../../features/navigation';
import {
  Button,
  EmptyState,
  ListCard,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  StackHeader,
} from '../../shared/ui';
import { ActivityCard } from '../../widgets/bluetooth/ActivityCard';
import { BluetoothProblem } from '../../widgets/bluetooth/BluetoothProblem';
import { MEASUREMENT_TYPES_BY_MONITOR_KIND } from '../../widgets/bluetooth/monitorAppearance';
import { MonitorRow } from '../../widgets/bluetooth/MonitorRow';
import { PairedMonitorCard } from '../../widgets/bluetooth/PairedMonitorCard';
import { MeasurementTypeSheet } from '../../widgets/measurements/MeasurementTypeSheet';
import { StepListCard } from '../../widgets/symptoms/StepListCard';

export function DevicePairingScreen({ navigation }: ScreenProps<'DevicePairing'>): ReactElement {
  const { t } = useTranslation('bluetooth');
  const pairedQuery = usePairedMonitors();
  const { status, monitors, problem, startScan, resetScan } = useMonitorScan();
  const [isChoosingType, setIsChoosingType] = useState(false);

  function openMonitor(monitor: Monitor): void {
    resetScan();
    navigation.navigate('MonitorReading', { monitor });
  }

  function openManualEntry(type: MeasurementType): void {
    resetScan();
    setIsChoosingType(false);
    navigation.navigate('MeasurementEntry', { type });
  }

  const footer = (
    <>
      {status === 'scanning' ? (
        <Button label={t('pairing.stopSearch')} variant="secondary" onPress={resetScan} />
      ) : (
        <Button
          label={t(status === 'idle' ? 'pairing.search' : 'pairing.searchAgain')}
          icon={BluetoothSearching}
          onPress={startScan}
        />
      )}
      <Button
        label={t('manualEntry')}
        variant="plain"
        size="compact"
        onPress={() => setIsChoosingType(true)}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('pairing.title')} />} footer={footer}>
      {status === 'idle' && (
        <QueryState query={pairedQuery} skeleton={<SkeletonList count={1} />}>
          {pairedMonitors => (
            <>
              {pairedMonitors.length > 0 ? (
                <SectionHeader title={t('paired.title')} />
              ) : (
                <EmptyState
                  icon={Bluetooth}
                  title={t('pairing.introTitle')}
                  message={t('pairing.introMessage')}
                />
              )}
              {pairedMonitors.map(monitor => (
                <PairedMonitorCard
                  key={monitor.id}
                  monitor={monitor}
                  onRead={() => openMonitor(monitor)}
                />
              ))}
              <StepListCard
                title={t('pairing.stepsTitle')}
                text={t('pairing.steps')}
                tone="primary"
              />
            </>
          )}
        </QueryState>
      )}
      {status === 'scanning' && (
        <ActivityCard
          icon={BluetoothSearching}
          title={t('pairing.searching')}
          message={t('pairing.searchingHint')}
        />
      )}
      {status === 'ended' && (problem !== null || monitors.length === 0) && (
        <BluetoothProblem problem={problem ?? 'nothing_found'} />
      )}
      {!problem && monitors.length > 0 && (
        <>
          <SectionHeader title={t('pairing.found')} />
          <ListCard>
            {monitors.map(monitor => (
              <MonitorRow key={monitor.id} monitor={monitor} onPress={() => openMonitor(monitor)} />
            ))}
          </ListCard>
        </>
      )}
      <MeasurementTypeSheet
        isOpen={isChoosingType}
        types={Object.values(MEASUREMENT_TYPES_BY_MONITOR_KIND)}
        onSelect={openManualEntry}
        onClose={() => setIsChoosingType(false)}
      />
    </Screen>
  );
}
