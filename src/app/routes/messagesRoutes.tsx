import { PatientThreadScreen } from '../../screens/messages/PatientThreadScreen';
import { Stack } from '../stack';

export const messagesRoutes = (
  // The id stops a draft for one patient from carrying over into another patient's thread.
  <Stack.Screen
    name="PatientThread"
    component={PatientThreadScreen}
    getId={({ params }) => params.patientId}
  />
);
