import { DevicePairingScreen } from '../../screens/measurements/DevicePairingScreen';
import { MeasurementDetailScreen } from '../../screens/measurements/MeasurementDetailScreen';
import { MeasurementEntryScreen } from '../../screens/measurements/MeasurementEntryScreen';
import { MeasurementHistoryScreen } from '../../screens/measurements/MeasurementHistoryScreen';
import { MonitorReadingScreen } from '../../screens/measurements/MonitorReadingScreen';
import { Stack } from '../stack';

export const measurementsRoutes = (
  <Stack.Group>
    <Stack.Screen name="MeasurementEntry" component={MeasurementEntryScreen} />
    <Stack.Screen name="MeasurementHistory" component={MeasurementHistoryScreen} />
    <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
    <Stack.Screen name="DevicePairing" component={DevicePairingScreen} />
    <Stack.Screen name="MonitorReading" component={MonitorReadingScreen} />
  </Stack.Group>
);
