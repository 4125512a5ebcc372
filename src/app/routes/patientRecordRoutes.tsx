import { CareTeamScreen } from '../../screens/patientRecord/CareTeamScreen';
import { DeletionRequestScreen } from '../../screens/patientRecord/DeletionRequestScreen';
import { PatientRecordScreen } from '../../screens/patientRecord/PatientRecordScreen';
import { TimelineScreen } from '../../screens/patientRecord/TimelineScreen';
import { Stack } from '../stack';

export const patientRecordRoutes = (
  <Stack.Group>
    <Stack.Screen name="PatientRecord" component={PatientRecordScreen} />
    <Stack.Screen name="Timeline" component={TimelineScreen} />
    <Stack.Screen name="CareTeam" component={CareTeamScreen} />
  </Stack.Group>
);

/** Also registered before consent, for a patient who declines the terms. */
export const deletionRoute = (
  <Stack.Screen name="DeletionRequest" component={DeletionRequestScreen} />
);
