import { Stack } from '../stack';

export const measurementsRoutes = <Stack.Group>{null}</Stack.Group>;
