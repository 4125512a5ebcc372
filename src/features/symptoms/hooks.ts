import {
  isWithinTeamHours,
  type ActiveStopRule,
  type ContentOf,
  type SymptomReport,
} from '@senda/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useNow, useServices, useToday } from '../../shared/services';
import type { AlertSource } from '../navigation/params/symptoms';
import { useCentre, usePatient, usePendingOperations, useRecordQuery } from '../sync/hooks';
import { getDeliveryState, type DeliveryRecords, type DeliveryState } from './deliveryState';
import { queryActiveStopRules } from './stopRules';
import { queryTriageContext, type TriageContext } from './triageContext';

export function useActiveStopRules(): UseQueryResult<ActiveStopRule[]> {
  return useRecordQuery(['symptoms', 'stopRules'], queryActiveStopRules);
}

/** Lists the newest `limit` reports. */
export function useSymptomReports(limit: number): UseQueryResult<SymptomReport[]> {
  return useRecordQuery(
    ['symptoms', 'reports', limit],
    store => store.listRecords('symptomReport', { order: 'desc', limit }),
    { keepPreviousData: true },
  );
}

export function useSymptomReport(reportId: string): UseQueryResult<SymptomReport | null> {
  return useRecordQuery(['symptoms', 'report', reportId], store =>
    store.getRecord('symptomReport', reportId),
  );
}

export interface WizardData {
  protocols: ContentOf<'symptomProtocol'>[];
  triageContext: TriageContext;
}

export function useWizardData(): UseQueryResult<WizardData> {
  const { clock } = useServices();
  const { timeZone } = usePatient();
  const today = useToday(timeZone);
  return useRecordQuery(
    ['symptoms', 'wizard', today],
    async store => {
      const protocols = await store.listContent('symptomProtocol');
      return {
        protocols: protocols
          .filter(protocol => !protocol.isWithdrawn)
          .sort((first, second) => first.body.sortOrder - second.body.sortOrder),
        triageContext: await queryTriageContext(store, {
          createdAt: clock.now().toISOString(),
          timeZone,
        }),
      };
    },
    // A loading state at midnight would unmount the wizard with its answers.
    { keepPreviousData: true },
  );
}

/** Returns null until the local records have been read. */
export function useDeliveryState({ sourceType, sourceId }: AlertSource): DeliveryState | null {
  const pendingOperations = usePendingOperations();
  const { data } = useRecordQuery<DeliveryRecords>(
    ['delivery', sourceType, sourceId],
    async store => ({
      record: await store.getRecord(sourceType, sourceId),
      receipts: await store.listRecords('alertReceipt', { groupKey: sourceId }),
    }),
  );
  return data ? getDeliveryState(data, pendingOperations) : null;
}

export function useIsOutsideTeamHours(): boolean {
  return !isWithinTeamHours(useCentre(), useNow());
}
