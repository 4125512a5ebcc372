import { useNavigation } from '@react-navigation/native';
import {
  formatMeasurement,
  getMeasurementAlertLevel,
  getMeasurementStep,
  HOUR_MS,
  isStepCurrent,
  type Measurement,
  type MeasurementProtocol,
  type MeasurementType,
} from '@senda/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { useNow, useServices } from '../../shared/services';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordQuery } from '../sync/hooks';
import {
  queryMeasurementProtocol,
  queryPendingFollowUps,
  queryRecentMeasurements,
} from './queries';

/** Null while it loads. */
export function useMeasurementProtocol(): MeasurementProtocol | null {
  const { data } = useRecordQuery(['measurementProtocol'], store =>
    queryMeasurementProtocol(store),
  );
  return data?.body ?? null;
}

export function useRecentMeasurements(): UseQueryResult<Measurement[]> {
  return useRecordQuery(['measurements', 'recent'], queryRecentMeasurements);
}

export function usePendingFollowUp(): Measurement | null {
  const now = useNow();
  const { data } = useRecordQuery(['measurements', 'pendingFollowUps'], store =>
    queryPendingFollowUps(store, now),
  );
  return data?.find(measurement => isStepCurrent(measurement, now)) ?? null;
}

/** Newest first, retracted readings included. */
export function useMeasurementHistory(
  type: MeasurementType,
  from: string,
): UseQueryResult<Measurement[]> {
  return useRecordQuery(
    ['measurements', 'history', type, from],
    store => store.listRecords('measurement', { groupKey: type, from, order: 'desc' }),
    { keepPreviousData: true },
  );
}

export function useMeasurement(id: string): UseQueryResult<Measurement | null> {
  return useRecordQuery(['measurements', 'byId', id], store => store.getRecord('measurement', id));
}

/** Returns a function that opens the Urgent screen when a measurement is red. */
export function useShowUrgentMeasurement(): (measurement: Measurement) => Promise<void> {
  const { t } = useTranslation('measurements');
  const navigation = useNavigation();
  const { records } = useRuntime();
  const { clock } = useServices();
  const { language, localizeText, formatDateTime } = useFormatter();

  return async measurement => {
    if (getMeasurementAlertLevel(measurement) !== 'red') {
      return;
    }
    const protocol = await queryMeasurementProtocol(records.getStore());
    const step = protocol && getMeasurementStep(measurement, protocol.body);
    const value = formatMeasurement(measurement, language);
    // A reading from a monitor's memory must not be taken for the one just measured.
    const isRecent = clock.now().getTime() - Date.parse(measurement.takenAt) < HOUR_MS;
    navigation.navigate('Urgent', {
      sourceType: 'measurement',
      sourceId: measurement.id,
      summary: t(measurement.isUnwell ? 'urgent.unwellSummary' : 'urgent.summary', {
        value: isRecent ? value : `${value} (${formatDateTime(measurement.takenAt)})`,
      }),
      advice: step ? localizeText(step.advice) : '',
    });
  };
}
