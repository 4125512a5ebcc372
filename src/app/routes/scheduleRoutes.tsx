import { AppointmentFormScreen } from '../../screens/schedule/AppointmentFormScreen';
import { AppointmentScreen } from '../../screens/schedule/AppointmentScreen';
import { AsNeededIntakeScreen } from '../../screens/schedule/AsNeededIntakeScreen';
import { DoseConfirmScreen } from '../../screens/schedule/DoseConfirmScreen';
import { SHEET_ROUTE_OPTIONS, Stack } from '../stack';

export const scheduleRoutes = (
  <Stack.Group>
    <Stack.Screen name="DoseConfirm" component={DoseConfirmScreen} options={SHEET_ROUTE_OPTIONS} />
    <Stack.Screen
      name="AsNeededIntake"
      component={AsNeededIntakeScreen}
      options={SHEET_ROUTE_OPTIONS}
    />
    <Stack.Screen name="Appointment" component={AppointmentScreen} options={SHEET_ROUTE_OPTIONS} />
    <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
  </Stack.Group>
);
