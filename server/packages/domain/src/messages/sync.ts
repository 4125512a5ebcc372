export const messageRecordDefinitions = {};
export const messageOperationPayloads = {};
