import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';
import { useShowUrgentMeasurement } from '../measurements/hooks';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePatient } from '../sync/hooks';
import { createMonitorImporter, type ImportOutcome } from './monitorImporter';
import type { Monitor } from './monitorProfiles';
import { runMonitorSession, type MonitorProblem } from './monitorSession';
import { useRefreshPairedMonitors } from './usePairedMonitors';

export type SessionState =
  | { phase: 'connecting' }
  | { phase: 'reading'; heartRateSamples: number[] }
  | { phase: 'ended'; problem: MonitorProblem | null };

interface MonitorSessionControls {
  state: SessionState;
  outcomes: ImportOutcome[];
  /** Ends the session early. A heart-rate stream still stores the samples so far. */
  stopSession: () => void;
  assignPatientUser: (userId: number | null) => Promise<void>;
}

/** Reads `monitor` once, from mount until the transfer ends or the component unmounts. */
export function useMonitorSession(monitor: Monitor): MonitorSessionControls {
  const core = useRuntime();
  const services = useServices();
  const patient = usePatient();
  const refreshPairedMonitors = useRefreshPairedMonitors();
  const { showErrorToast } = useToast();
  const showUrgentMeasurement = useShowUrgentMeasurement();
  const [state, setState] = useState<SessionState>({ phase: 'connecting' });
  const [outcomes, setOutcomes] = useState<ImportOutcome[]>([]);
  const controllerRef = useRef<AbortController | null>(null);

  const [importer] = useState(() =>
    createMonitorImporter({
      core,
      services,
      patient,
      monitor,
      onPairingChange: () => void refreshPairedMonitors(),
      onOutcome: outcome => {
        setOutcomes(currentOutcomes => [...currentOutcomes, outcome]);
        if (outcome.kind === 'saved') {
          void showUrgentMeasurement(outcome.measurement);
        }
      },
    }),
  );

  const startSession = useEffectEvent(async (signal: AbortSignal) => {
    const problem = await runMonitorSession({
      services,
      monitor,
      importer,
      signal,
      onConnected: () => {
        setState({ phase: 'reading', heartRateSamples: [] });
        importer.rememberMonitor().catch(showErrorToast);
      },
      onHeartRateSamples: heartRateSamples => setState({ phase: 'reading', heartRateSamples }),
    });
    if (controllerRef.current?.signal === signal) {
      setState({ phase: 'ended', problem });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    void startSession(controller.signal);
    return () => controller.abort();
  }, []);

  return {
    state,
    outcomes,
    stopSession: () => controllerRef.current?.abort(),
    assignPatientUser: importer.assignPatientUser,
  };
}
