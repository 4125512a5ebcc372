import { Stack } from '../stack';

export const questionnairesRoutes = <Stack.Group>{null}</Stack.Group>;
