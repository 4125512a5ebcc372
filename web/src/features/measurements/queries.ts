import {
  DEFAULT_THRESHOLDS,
  MAX_MEASUREMENTS_PER_PAGE,
  MEASUREMENT_PROTOCOL_KEY,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
} from '@senda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryKeys } from '../../shared/api';
import { fetchAllPages } from './fetchAllPages';

interface MeasurementFilter {
  type?: MeasurementType;
  from: string;
  to: string;
}

/** Every measurement of the period, newest first, retracted ones included. */
export function useMeasurements(
  patientId: string,
  { type, from, to }: MeasurementFilter,
): UseQueryResult<Measurement[]> {
  return useQuery({
    queryKey: queryKeys.patient(patientId, 'measurements', { type, from, to }),
    queryFn: ({ signal }) =>
      fetchAllPages(MAX_MEASUREMENTS_PER_PAGE, page =>
        api.get('/patients/{patientId}/measurements', {
          params: { patientId },
          query: { type, from, to, ...page },
          signal,
        }),
      ),
  });
}

/** The centre's thresholds; the defaults until they have loaded. */
export function useMeasurementThresholds(): MeasurementThresholds {
  const { data } = useQuery({
    queryKey: queryKeys.content('published', 'measurementProtocol'),
    queryFn: () =>
      api.get('/published-content/measurementProtocol/{key}', {
        params: { key: MEASUREMENT_PROTOCOL_KEY },
      }),
  });
  return data?.body.thresholds ?? DEFAULT_THRESHOLDS;
}
