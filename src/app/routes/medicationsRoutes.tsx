import { DrugDetailScreen } from '../../screens/medications/DrugDetailScreen';
import { DrugFormScreen } from '../../screens/medications/DrugFormScreen';
import { Stack } from '../stack';

export const medicationsRoutes = (
  <Stack.Group>
    <Stack.Screen name="DrugDetail" component={DrugDetailScreen} />
    <Stack.Screen name="DrugForm" component={DrugFormScreen} />
  </Stack.Group>
);
