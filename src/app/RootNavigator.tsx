import type { ReactElement } from 'react';
import { useSession } from '../features/session/hooks';
import type { SessionStage } from '../features/session/sessionStage';
import { useOptionalPatient } from '../features/sync/hooks';
import { SheetHost } from '../shared/ui';
import { OfflineBannerLayout } from './OfflineBannerLayout';
import { PatientHome } from './PatientHome';
import { attachmentsRoutes } from './routes/attachmentsRoutes';
import { authRoutes, storageErrorRoute } from './routes/authRoutes';
import { measurementsRoutes } from './routes/measurementsRoutes';
import { medicationsRoutes } from './routes/medicationsRoutes';
import { messagesRoutes } from './routes/messagesRoutes';
import { deletionRoute, patientRecordRoutes } from './routes/patientRecordRoutes';
import { professionalRoutes } from './routes/professionalRoutes';
import { questionnairesRoutes } from './routes/questionnairesRoutes';
import { scheduleRoutes } from './routes/scheduleRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { emergencyRoutes, symptomsRoutes } from './routes/symptomsRoutes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import { Stack } from './stack';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag anywhere goes back by default, also one on a slider, a chart or a photo.
  fullScreenGestureEnabled: false,
};

const patientDataRoutes = (
  <>
    {scheduleRoutes}
    {medicationsRoutes}
    {measurementsRoutes}
    {questionnairesRoutes}
    {symptomsRoutes}
    {patientRecordRoutes}
    {settingsRoutes}
    {attachmentsRoutes}
  </>
);

function getRoutes(stage: SessionStage, hasPatientData: boolean): ReactElement {
  switch (stage) {
    case 'storageError':
      return storageErrorRoute;
    case 'loading':
    case 'signedOut':
      return authRoutes;
    case 'professional':
      return (
        <>
          {professionalRoutes}
          {messagesRoutes}
          {attachmentsRoutes}
          {settingsRoutes}
        </>
      );
    case 'consent':
    case 'firstSync':
    case 'locked':
    case 'patient':
      return (
        <>
          <Stack.Screen name="Tabs" component={PatientHome} />
          {emergencyRoutes}
          {stage !== 'locked' && deletionRoute}
          {hasPatientData && patientDataRoutes}
        </>
      );
  }
}

export function RootNavigator(): ReactElement {
  const { stage, account } = useSession();
  const hasPatientData =
    useOptionalPatient() !== null && (stage === 'patient' || stage === 'consent');
  return (
    // The key drops open sheets in the same render as the data that they read.
    <SheetHost key={`${account !== null}-${hasPatientData}`}>
      <OfflineBannerLayout>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          {getRoutes(stage, hasPatientData)}
        </Stack.Navigator>
      </OfflineBannerLayout>
    </SheetHost>
  );
}
