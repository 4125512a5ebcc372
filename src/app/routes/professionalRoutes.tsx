import { AlertScreen } from '../../screens/professional/AlertScreen';
import { IssuedCodeScreen } from '../../screens/professional/IssuedCodeScreen';
import { NewPatientScreen } from '../../screens/professional/NewPatientScreen';
import { TeamPatientScreen } from '../../screens/professional/TeamPatientScreen';
import { TeamSymptomReportScreen } from '../../screens/professional/TeamSymptomReportScreen';
import { TeamTimelineScreen } from '../../screens/professional/TeamTimelineScreen';
import { ProfessionalHome } from '../ProfessionalHome';
import { Stack } from '../stack';

export const professionalRoutes = (
  <Stack.Group>
    <Stack.Screen name="ProfessionalTabs" component={ProfessionalHome} />
    <Stack.Screen name="TeamPatient" component={TeamPatientScreen} />
    <Stack.Screen name="TeamTimeline" component={TeamTimelineScreen} />
    <Stack.Screen name="TeamSymptomReport" component={TeamSymptomReportScreen} />
    {/* With an id, a second alert opens above the first, so a note never moves to another alert. */}
    <Stack.Screen name="Alert" component={AlertScreen} getId={({ params }) => params.alertId} />
    <Stack.Screen name="NewPatient" component={NewPatientScreen} />
    <Stack.Screen name="IssuedCode" component={IssuedCodeScreen} />
  </Stack.Group>
);
