import { SymptomReportScreen } from '../../screens/symptoms/SymptomReportScreen';
import { SymptomResultScreen } from '../../screens/symptoms/SymptomResultScreen';
import { SymptomWizardScreen } from '../../screens/symptoms/SymptomWizardScreen';
import { UrgentScreen } from '../../screens/symptoms/UrgentScreen';
import { Stack } from '../stack';

export const symptomsRoutes = (
  <Stack.Group>
    <Stack.Screen name="SymptomWizard" component={SymptomWizardScreen} />
    <Stack.Screen name="SymptomResult" component={SymptomResultScreen} />
    <Stack.Screen name="SymptomReport" component={SymptomReportScreen} />
  </Stack.Group>
);

/** Also registered while the record is locked, consent is pending or the first sync runs. */
export const emergencyRoutes = (
  <Stack.Screen name="Urgent" component={UrgentScreen} getId={({ params }) => params?.sourceId} />
);
