import { defineContent, defineRecord } from '../sync/definitions';
import { symptomProtocolSchema } from './protocolSchemas';
import {
  symptomAttachPayloadSchema,
  symptomReportPayloadSchema,
  symptomReportSchema,
  symptomRetractPayloadSchema,
} from './reportSchemas';
import { isRequiredCategory } from './requiredQuestions';
import { ACTIVE_STOP_RULE_GROUP, hasActiveStopRule } from './stopRules';
import { findSymptomProtocolIssues } from './validation';

export const symptomRecordDefinitions = {
  symptomReport: defineRecord({
    schema: symptomReportSchema,
    getSortKey: report => report.createdAt,
    // Every reminder looks for stop rules, so they must be found without reading the history.
    getGroupKey: report => (hasActiveStopRule(report) ? ACTIVE_STOP_RULE_GROUP : 'history'),
  }),
};

export const symptomOperationPayloads = {
  'symptom.report': symptomReportPayloadSchema,
  'symptom.attach': symptomAttachPayloadSchema,
  'symptom.retract': symptomRetractPayloadSchema,
};

export const symptomContentDefinitions = {
  symptomProtocol: defineContent({
    schema: symptomProtocolSchema,
    findIssues: findSymptomProtocolIssues,
    usesStarterBody: true,
    isRequired: isRequiredCategory,
  }),
};
