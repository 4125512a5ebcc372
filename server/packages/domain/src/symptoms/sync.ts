export const symptomRecordDefinitions = {};
export const symptomOperationPayloads = {};
export const symptomContentDefinitions = {};
