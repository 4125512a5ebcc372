import { Stack } from '../stack';

export const scheduleRoutes = <Stack.Group>{null}</Stack.Group>;
