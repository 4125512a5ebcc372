import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonitorKind } from '../../features/bluetooth/monitorProfiles';
import { HEART_RATE_SAMPLE_COUNT } from '../../features/bluetooth/monitorSession';
import type { SessionState } from '../../features/bluetooth/useMonitorSession';
import { ProgressBar } from '../../shared/ui';
import { MeasurementValue } from '../measurements/MeasurementValue';
import { ActivityCard } from './ActivityCard';
import { BluetoothProblem } from './BluetoothProblem';

interface SessionStatusProps {
  state: SessionState;
  kind: MonitorKind;
}

export function SessionStatus({ state, kind }: SessionStatusProps): ReactElement | null {
  const { t } = useTranslation('bluetooth');
  if (state.phase === 'ended') {
    return state.problem && <BluetoothProblem problem={state.problem} />;
  }
  if (state.phase === 'connecting') {
    return (
      <ActivityCard
        icon={BluetoothSearching}
        title={t('session.connecting')}
        message={t(`session.connectingHints.${kind}`)}
      />
    );
  }
  const latestSample = state.heartRateSamples.at(-1);
  if (latestSample === undefined) {
    return (
      <ActivityCard
        icon={BluetoothConnected}
        title={t('session.waiting')}
        message={t(`session.waitingHints.${kind}`)}
      />
    );
  }
  return (
    <ActivityCard
      icon={HeartPulse}
      title={t('session.measuring')}
      message={t('session.measuringHint')}
    >
      <View style={styles.liveValue}>
        <MeasurementValue
          values={{ type: 'heart_rate', value1: latestSample, value2: null }}
          size="large"
        />
      </View>
      <ProgressBar
        progress={state.heartRateSamples.length / HEART_RATE_SAMPLE_COUNT}
        label={t('session.measuring')}
      />
    </ActivityCard>
  );
}

const styles = StyleSheet.create({
  liveValue: { alignItems: 'center' },
});
