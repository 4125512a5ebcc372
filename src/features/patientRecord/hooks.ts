import type { Schemas } from '@senda/api-client';
import {
  buildPatientOverview,
  getMedicationName,
  type RecordPeriod,
  type TimelineCategory,
} from '@senda/domain';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFormatter } from '../../shared/localisation';
import { useNow } from '../../shared/services';
import { applyLocalStopRules, queryStopRuleSources } from '../schedule/doseStopRules';
import { queryMedications, queryTasks } from '../schedule/queries';
import { useApi, usePatient, useRecordQuery } from '../sync/hooks';
import { listDrugAdherence, type DrugAdherence } from './drugAdherence';
import { queryTimeline, type TimelinePage } from './localTimeline';

// `now` is in the keys of the local queries because a dose becomes missed without any write.

export function useOwnTimeline(
  category: TimelineCategory | null,
  entryCount: number,
): UseQueryResult<TimelinePage> {
  const request = { category, entryCount, now: useNow(), timeZone: usePatient().timeZone };
  return useRecordQuery(['timeline', request], store => queryTimeline(store, request), {
    keepPreviousData: true,
  });
}

export function useOwnAdherence(period: RecordPeriod): UseQueryResult<DrugAdherence[]> {
  const now = useNow();
  const { timeZone } = usePatient();
  const { language } = useFormatter();
  return useRecordQuery(
    ['drugAdherence', period, now, language],
    async store => {
      const sources = await queryStopRuleSources(store, timeZone);
      const medications = await queryMedications(store);
      const storedTasks = await queryTasks(store, period);
      const tasks = storedTasks.map(task => applyLocalStopRules(task, sources, now));
      return listDrugAdherence(
        buildPatientOverview({ period, timeZone, now, medications, tasks, symptomReports: [] }),
        medication => getMedicationName(sources.catalog, medication, language),
      );
    },
    { keepPreviousData: true },
  );
}

export function useOwnCareTeam(): UseQueryResult<Schemas['OwnCareTeam']> {
  const api = useApi();
  return useQuery({
    queryKey: ['ownCareTeam'],
    queryFn: () => api.get('/patient-record/care-team'),
  });
}

export function useAccessLog(): UseInfiniteQueryResult<Schemas['RecordAccess'][]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['accessLog'],
    queryFn: ({ pageParam: before }) =>
      api.get('/patient-record/access-log', { query: { before } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextBefore,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}
