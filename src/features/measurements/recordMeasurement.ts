import type { Measurement, MeasurementValues, RecordMeasurementPayload } from '@senda/domain';
import type { Core } from '../runtime/core';
import { queryMeasurementProtocol } from './queries';

export type MeasurementCore = Pick<Core, 'records' | 'enqueueOperation'>;

export interface SaveFailure {
  values: MeasurementValues;
  error: unknown;
}

/** Queues a measurement and resolves its record, classified on the phone without the network. */
export async function recordMeasurement(
  { records, enqueueOperation }: MeasurementCore,
  payload: RecordMeasurementPayload,
): Promise<Measurement> {
  const protocol = await queryMeasurementProtocol(records.getStore());
  await enqueueOperation('measurement.record', { ...payload, protocolVersion: protocol?.version });
  const measurement = await records.getStore().getRecord('measurement', payload.id);
  if (!measurement) {
    throw new Error(`The queued measurement ${payload.id} is missing from the store`);
  }
  return measurement;
}
