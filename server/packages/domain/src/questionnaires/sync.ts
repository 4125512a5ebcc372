export const questionnaireRecordDefinitions = {};
export const questionnaireOperationPayloads = {};
export const questionnaireContentDefinitions = {};
