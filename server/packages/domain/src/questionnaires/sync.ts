import { defineContent, defineRecord } from '../sync/definitions';
import {
  questionnaireResponseSchema,
  questionnaireSchema,
  retractQuestionnairePayloadSchema,
  submitQuestionnairePayloadSchema,
} from './schemas';
import { findQuestionnaireIssues } from './validation';

export const questionnaireRecordDefinitions = {
  questionnaireResponse: defineRecord({
    schema: questionnaireResponseSchema,
    getSortKey: response => response.completedAt,
    getGroupKey: response => response.questionnaireKey,
  }),
};

export const questionnaireOperationPayloads = {
  'questionnaire.submit': submitQuestionnairePayloadSchema,
  'questionnaire.retract': retractQuestionnairePayloadSchema,
};

export const questionnaireContentDefinitions = {
  questionnaire: defineContent({
    schema: questionnaireSchema,
    findIssues: (body, _key, starterBody) => findQuestionnaireIssues(body, starterBody),
    usesStarterBody: true,
  }),
};
