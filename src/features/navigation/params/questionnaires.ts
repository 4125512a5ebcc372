export type QuestionnairesParamList = {};
