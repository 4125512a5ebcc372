export const attachmentRecordDefinitions = {};
