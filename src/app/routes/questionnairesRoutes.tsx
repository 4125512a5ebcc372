import { QuestionnaireScreen } from '../../screens/questionnaires/QuestionnaireScreen';
import { QuestionnaireResultScreen } from '../../screens/questionnaires/QuestionnaireResultScreen';
import { QuestionnairesScreen } from '../../screens/questionnaires/QuestionnairesScreen';
import { Stack } from '../stack';

export const questionnairesRoutes = (
  <Stack.Group>
    <Stack.Screen name="Questionnaires" component={QuestionnairesScreen} />
    <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
    <Stack.Screen name="QuestionnaireResult" component={QuestionnaireResultScreen} />
  </Stack.Group>
);
