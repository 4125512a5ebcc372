import { Stack } from '../stack';

export const symptomsRoutes = <Stack.Group>{null}</Stack.Group>;

/** Also registered while the folder is locked, consent is pending or the first sync runs. */
export const emergencyRoutes = <Stack.Group>{null}</Stack.Group>;
