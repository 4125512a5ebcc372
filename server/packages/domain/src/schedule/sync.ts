export const scheduleRecordDefinitions = {};
export const scheduleOperationPayloads = {};
