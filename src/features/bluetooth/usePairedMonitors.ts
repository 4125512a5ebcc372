import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { LOCAL_QUERY_OPTIONS } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import { forgetMonitor, loadPairedMonitors, type PairedMonitor } from './pairedMonitors';

export const PAIRED_MONITORS_QUERY_KEY = ['pairedMonitors'];

export function usePairedMonitors(): UseQueryResult<PairedMonitor[]> {
  const { storedValues } = useRuntime();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: PAIRED_MONITORS_QUERY_KEY,
    queryFn: () => loadPairedMonitors(storedValues),
  });
}

export function useForgetMonitor(): (monitorId: string) => Promise<void> {
  const { storedValues } = useRuntime();
  const queryClient = useQueryClient();
  return async monitorId => {
    await forgetMonitor(storedValues, monitorId);
    await queryClient.invalidateQueries({ queryKey: PAIRED_MONITORS_QUERY_KEY });
  };
}
