export type MessagesParamList = {};
