import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LOCAL_QUERY_OPTIONS } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import { forgetMonitor, loadPairedMonitors, type PairedMonitor } from './pairedMonitors';

const PAIRED_MONITORS_QUERY_KEY = ['pairedMonitors'];

export function usePairedMonitors(): UseQueryResult<PairedMonitor[]> {
  const { storedValues } = useRuntime();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: PAIRED_MONITORS_QUERY_KEY,
    queryFn: () => loadPairedMonitors(storedValues),
  });
}

/** Returns a function that updates the screens and the reminders after a monitor has changed. */
export function useRefreshPairedMonitors(): () => Promise<void> {
  const { queryClient, reminders } = useRuntime();
  return () => {
    void reminders.reconcile();
    return queryClient.invalidateQueries({ queryKey: PAIRED_MONITORS_QUERY_KEY });
  };
}

export function useForgetMonitor(): (monitorId: string) => Promise<void> {
  const { storedValues } = useRuntime();
  const refreshPairedMonitors = useRefreshPairedMonitors();
  return async monitorId => {
    await forgetMonitor(storedValues, monitorId);
    await refreshPairedMonitors();
  };
}
