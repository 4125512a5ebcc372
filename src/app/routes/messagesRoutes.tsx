import { Stack } from '../stack';

export const messagesRoutes = <Stack.Group>{null}</Stack.Group>;
