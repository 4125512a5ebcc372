export type AttachmentsParamList = {};
