import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@senda/theme';
import type { PairedMonitor } from '../../features/bluetooth/pairedMonitors';
import { useForgetMonitor } from '../../features/bluetooth/usePairedMonitors';
import { Button, ButtonRow, Card, ConfirmSheet } from '../../shared/ui';
import { MonitorRow } from './MonitorRow';

interface PairedMonitorCardProps {
  monitor: PairedMonitor;
  onRead: () => void;
}

export function PairedMonitorCard({ monitor, onRead }: PairedMonitorCardProps): ReactElement {
  const { t } = useTranslation('bluetooth');
  const forgetMonitor = useForgetMonitor();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasWaitingReadings = monitor.unassignedPayloads.length > 0;
  return (
    <Card style={styles.card}>
      <MonitorRow
        monitor={monitor}
        subtitle={hasWaitingReadings ? t('paired.readingsWaiting') : undefined}
      />
      <ButtonRow>
        <Button label={t('paired.read')} variant="tinted" size="compact" onPress={onRead} />
        <Button
          label={t('paired.forget')}
          variant="secondary"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('paired.forgetTitle')}
        message={t(hasWaitingReadings ? 'paired.forgetWaitingMessage' : 'paired.forgetMessage')}
        confirmLabel={t('paired.forgetConfirm')}
        isDestructive
        onConfirm={() => forgetMonitor(monitor.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
