import { defineContent, defineRecord } from '../sync/definitions';
import { findMeasurementProtocolIssues, measurementProtocolSchema } from './protocol';
import {
  answerFollowUpPayloadSchema,
  measurementSchema,
  recordMeasurementPayloadSchema,
  retractMeasurementPayloadSchema,
} from './schemas';

export const measurementRecordDefinitions = {
  measurement: defineRecord({
    schema: measurementSchema,
    getSortKey: measurement => measurement.takenAt,
    getGroupKey: measurement => measurement.type,
  }),
};

export const measurementOperationPayloads = {
  'measurement.record': recordMeasurementPayloadSchema,
  'measurement.answerFollowUp': answerFollowUpPayloadSchema,
  'measurement.retract': retractMeasurementPayloadSchema,
};

export const measurementContentDefinitions = {
  measurementProtocol: defineContent({
    schema: measurementProtocolSchema,
    findIssues: findMeasurementProtocolIssues,
    isRequired: () => true,
  }),
};
