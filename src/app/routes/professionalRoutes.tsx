import { AlertScreen } from '../../screens/professional/AlertScreen';
import { IssuedCodeScreen } from '../../screens/professional/IssuedCodeScreen';
import { NewPatientScreen } from '../../screens/professional/NewPatientScreen';
import { ProfessionalPatientScreen } from '../../screens/professional/ProfessionalPatientScreen';
import { ProfessionalSymptomReportScreen } from '../../screens/professional/ProfessionalSymptomReportScreen';
import { ProfessionalTimelineScreen } from '../../screens/professional/ProfessionalTimelineScreen';
import { ProfessionalHome } from '../ProfessionalHome';
import { Stack } from '../stack';

export const professionalRoutes = (
  <Stack.Group>
    <Stack.Screen name="ProfessionalTabs" component={ProfessionalHome} />
    <Stack.Screen name="ProfessionalPatient" component={ProfessionalPatientScreen} />
    <Stack.Screen name="ProfessionalTimeline" component={ProfessionalTimelineScreen} />
    <Stack.Screen name="ProfessionalSymptomReport" component={ProfessionalSymptomReportScreen} />
    {/* With an id, a second alert opens above the first, so a note never moves to another alert. */}
    <Stack.Screen name="Alert" component={AlertScreen} getId={({ params }) => params.alertId} />
    <Stack.Screen name="NewPatient" component={NewPatientScreen} />
    <Stack.Screen name="IssuedCode" component={IssuedCodeScreen} />
  </Stack.Group>
);
