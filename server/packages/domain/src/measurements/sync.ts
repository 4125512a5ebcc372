export const measurementRecordDefinitions = {};
export const measurementOperationPayloads = {};
export const measurementContentDefinitions = {};
