export type QuestionnairesParamList = {
  Questionnaires: undefined;
  Questionnaire: { questionnaireKey: string };
  QuestionnaireResult: { responseId: string };
};
