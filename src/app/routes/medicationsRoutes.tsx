import { Stack } from '../stack';

export const medicationsRoutes = <Stack.Group>{null}</Stack.Group>;
