import type { AreaRoutes } from '../../shared/routing';

export const questionnaireRoutes: AreaRoutes = {
  pages: [
    {
      path: 'questionnaires',
      lazy: async () => ({ Component: (await import('./QuestionnairesPage')).QuestionnairesPage }),
    },
    {
      path: 'questionnaires/:key',
      lazy: async () => ({
        Component: (await import('./QuestionnaireEditorPage')).QuestionnaireEditorPage,
      }),
    },
  ],
  patientRecordTabs: [
    {
      path: 'questionnaires',
      lazy: async () => ({ Component: (await import('./QuestionnairesTab')).QuestionnairesTab }),
    },
  ],
};
