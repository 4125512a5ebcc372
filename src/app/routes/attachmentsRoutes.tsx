import { Stack } from '../stack';

export const attachmentsRoutes = <Stack.Group>{null}</Stack.Group>;
