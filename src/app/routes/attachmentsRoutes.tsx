import { FileViewerScreen } from '../../screens/attachments/FileViewerScreen';
import { Stack } from '../stack';

export const attachmentsRoutes = (
  <Stack.Screen name="FileViewer" component={FileViewerScreen} options={{ animation: 'fade' }} />
);
