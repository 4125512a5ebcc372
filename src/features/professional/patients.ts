import type { Schemas } from '@senda/api-client';
import {
  MAX_MEASUREMENTS_PER_PAGE,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
  type Medication,
  type RecordPeriod,
  type SymptomReport,
  type TimelineCategory,
} from '@senda/domain';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueryResult } from '../../shared/ui';
import { listDrugAdherence, type DrugAdherence } from '../patientRecord/drugAdherence';
import type { TimelinePage } from '../patientRecord/localTimeline';
import { useApi } from '../sync/hooks';
import { hideRefusedData } from './hideRefusedData';
import { getPatientKey, TEAM_QUERY_KEY } from './queryKeys';
import { useDrugName } from './useDrugName';
import { useWorklist } from './useWorklist';

export type PatientListItem = Schemas['PatientListItem'];
export type PatientDetails = Schemas['PatientDetails'];

export function usePatientList(
  filter: Schemas['PatientListFilter'],
  searchQuery: string,
): UseInfiniteQueryResult<PatientListItem[]> {
  const api = useApi();
  return useWorklist(['patients', filter, searchQuery], (page, signal) =>
    api.get('/patients', { query: { ...page, filter, q: searchQuery }, signal }),
  );
}

export function usePatientDetails(patientId: string): QueryResult<PatientDetails> {
  const api = useApi();
  const query = useQuery({
    queryKey: getPatientKey(patientId, 'details'),
    queryFn: () => api.get('/patients/{patientId}', { params: { patientId } }),
  });
  return hideRefusedData(query);
}

export function usePatientMedications(patientId: string): UseQueryResult<Medication[]> {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'medications'),
    queryFn: async () =>
      (await api.get('/patients/{patientId}/medications', { params: { patientId } })).items,
  });
}

/** Names the medications that have a change which the patient has not acknowledged. */
export function useUnseenChangeNames(patientId: string): string[] {
  const api = useApi();
  const getDrugName = useDrugName();
  const { data } = useQuery({
    queryKey: getPatientKey(patientId, 'medicationChanges'),
    queryFn: () => api.get('/patients/{patientId}/medication-changes', { params: { patientId } }),
  });
  const unseenChanges = data?.items.filter(change => change.acknowledgedAt === null) ?? [];
  return [...new Set(unseenChanges.map(change => getDrugName(change.after)))];
}

export function usePatientAdherence(
  patientId: string,
  period: RecordPeriod,
): UseQueryResult<DrugAdherence[]> {
  const api = useApi();
  const getDrugName = useDrugName();
  return useQuery({
    queryKey: getPatientKey(patientId, 'overview', period),
    queryFn: () =>
      api.get('/patients/{patientId}/overview', { params: { patientId }, query: period }),
    select: overview => listDrugAdherence(overview, getDrugName),
  });
}

export function usePatientMeasurements(
  patientId: string,
  filter: { type: MeasurementType; from: string; to: string },
): UseQueryResult<Measurement[]> {
  const api = useApi();
  const query = { ...filter, limit: MAX_MEASUREMENTS_PER_PAGE };
  return useQuery({
    queryKey: getPatientKey(patientId, 'measurements', filter),
    queryFn: async () =>
      (await api.get('/patients/{patientId}/measurements', { params: { patientId }, query })).items,
  });
}

export function useCentreThresholds(): MeasurementThresholds | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...TEAM_QUERY_KEY, 'measurementProtocol'],
    queryFn: () => api.get('/published-content/measurementProtocol'),
  });
  return data?.items[0]?.body.thresholds;
}

export function usePatientTimeline(
  patientId: string,
  category: TimelineCategory | null,
  limit?: number,
): UseInfiniteQueryResult<TimelinePage> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getPatientKey(patientId, 'timeline', category, limit),
    queryFn: ({ pageParam: before }) =>
      api.get('/patients/{patientId}/timeline', {
        params: { patientId },
        query: { category: category ?? undefined, before, limit },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextBefore,
    select: ({ pages }) => ({
      entries: pages.flatMap(page => page.items),
      hasMore: Boolean(pages.at(-1)?.nextBefore),
    }),
  });
}

export function usePatientSymptomReport(
  patientId: string,
  reportId: string,
): UseQueryResult<SymptomReport> {
  const api = useApi();
  return useQuery({
    queryKey: getPatientKey(patientId, 'symptomReport', reportId),
    queryFn: async () =>
      (
        await api.get('/patients/{patientId}/symptom-reports/{reportId}', {
          params: { patientId, reportId },
        })
      ).report,
  });
}
