import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonitorSession } from '../../features/bluetooth/useMonitorSession';
import { usePairedMonitors } from '../../features/bluetooth/usePairedMonitors';
import type { ScreenProps } from '../../features/navigation';
import { Button, Screen, StackHeader } from '../../shared/ui';
import { CuffUserQuestion } from '../../widgets/bluetooth/CuffUserQuestion';
import { ImportResults } from '../../widgets/bluetooth/ImportResults';
import { MEASUREMENT_TYPES_BY_MONITOR_KIND } from '../../widgets/bluetooth/monitorAppearance';
import { SessionStatus } from '../../widgets/bluetooth/SessionStatus';

export function MonitorReadingScreen({
  navigation,
  route,
}: ScreenProps<'MonitorReading'>): ReactElement {
  const { monitor } = route.params;
  const { t } = useTranslation(['bluetooth', 'common']);
  const { state, outcomes, stopSession, assignPatientUser } = useMonitorSession(monitor);
  const unassignedMonitor = usePairedMonitors().data?.find(
    ({ id, unassignedPayloads }) => id === monitor.id && unassignedPayloads.length > 0,
  );
  const hasSaved = outcomes.some(outcome => outcome.kind === 'saved');
  const hasSamples = state.phase === 'reading' && state.heartRateSamples.length > 0;
  const canRetry = state.phase === 'ended' && !unassignedMonitor;

  const footer = (
    <>
      {hasSamples && <Button label={t('session.saveNow')} variant="tinted" onPress={stopSession} />}
      {hasSaved && (
        <Button label={t('common:actions.done')} onPress={() => navigation.popToTop()} />
      )}
      {canRetry && (
        <Button
          label={t(outcomes.length > 0 ? 'session.readAgain' : 'common:actions.retry')}
          icon={RotateCw}
          variant={hasSaved ? 'plain' : 'primary'}
          onPress={() => navigation.replace('MonitorReading', { monitor })}
        />
      )}
      {!hasSaved && (
        <Button
          label={t('manualEntry')}
          variant="plain"
          size="compact"
          onPress={() =>
            navigation.replace('MeasurementEntry', {
              type: MEASUREMENT_TYPES_BY_MONITOR_KIND[monitor.kind],
            })
          }
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={monitor.name ?? t('unnamedMonitor')}
          subtitle={t(`kinds.${monitor.kind}`)}
        />
      }
      footer={footer}
    >
      {unassignedMonitor && (
        <CuffUserQuestion monitor={unassignedMonitor} onAnswer={assignPatientUser} />
      )}
      <ImportResults outcomes={outcomes} kind={monitor.kind} />
      {!unassignedMonitor && !hasSaved && <SessionStatus state={state} kind={monitor.kind} />}
    </Screen>
  );
}
