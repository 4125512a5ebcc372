import type { AreaRoutes } from '../../shared/routing';

export const questionnaireRoutes: AreaRoutes = {
  pages: [
    {
      path: 'questionnaires',
      lazy: { Component: async () => (await import('./QuestionnairesPage')).QuestionnairesPage },
    },
    {
      path: 'questionnaires/:key',
      lazy: {
        Component: async () => (await import('./QuestionnaireEditorPage')).QuestionnaireEditorPage,
      },
    },
  ],
  patientRecordTabs: [
    {
      path: 'questionnaires',
      lazy: { Component: async () => (await import('./QuestionnairesTab')).QuestionnairesTab },
    },
  ],
};
