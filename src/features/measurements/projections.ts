import {
  answerFollowUp,
  applyWeightRule,
  createMeasurement,
  getCompletionRange,
  retractMeasurement,
  reviseLaterWeights,
  toMeasurementCompletion,
} from '@senda/domain';
import { projectTaskCompletion, projectTaskReopening } from '../schedule/taskCompletion';
import type { Projections } from '../sync/projection';
import { queryNearbyWeights, queryThresholds } from './queries';

export const measurementProjections: Projections = {
  'measurement.record': async ({ payload, occurredAt }, context) => {
    const { store } = context;
    if (await store.getRecord('measurement', payload.id)) {
      return {};
    }
    const thresholds = await queryThresholds(store, payload.protocolVersion);
    const measurement = createMeasurement(payload, thresholds, new Date(occurredAt));
    const storedWeights = await queryNearbyWeights(store, measurement);
    return {
      measurement: [
        ...applyWeightRule([measurement], storedWeights, thresholds),
        ...reviseLaterWeights([measurement], storedWeights, thresholds),
      ],
      task: await projectTaskCompletion(context, toMeasurementCompletion(measurement)),
    };
  },

  'measurement.answerFollowUp': async ({ payload }, { store }) => {
    const measurement = await store.getRecord('measurement', payload.measurementId);
    return measurement ? { measurement: [answerFollowUp(measurement, payload.isUnwell)] } : {};
  },

  'measurement.retract': async ({ payload, occurredAt }, context) => {
    const { store } = context;
    const measurement = await store.getRecord('measurement', payload.measurementId);
    if (!measurement || measurement.retractedAt) {
      return {};
    }
    const retractedMeasurement = retractMeasurement(measurement, occurredAt);
    const storedWeights = await queryNearbyWeights(store, measurement);
    const nearbyMeasurements = await store.listRecords('measurement', {
      groupKey: measurement.type,
      ...getCompletionRange(measurement.takenAt),
    });
    const remainingCompletions = nearbyMeasurements
      .filter(({ id, retractedAt }) => id !== measurement.id && !retractedAt)
      .map(toMeasurementCompletion);
    return {
      measurement: [
        retractedMeasurement,
        ...reviseLaterWeights([retractedMeasurement], storedWeights, await queryThresholds(store)),
      ],
      task: await projectTaskReopening(
        context,
        toMeasurementCompletion(measurement),
        remainingCompletions,
      ),
    };
  },
};
