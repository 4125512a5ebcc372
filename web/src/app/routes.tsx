import { Navigate, type RouteObject } from 'react-router';
import { accessCodeRoutes } from '../features/accessCodes/routes';
import { alertRoutes } from '../features/alerts/routes';
import { auditRoutes } from '../features/audit/routes';
import { accountRoutes, signedOutRoutes } from '../features/auth/routes';
import { centreRoutes } from '../features/centre/routes';
import { deletionRoutes } from '../features/deletion/routes';
import { drugRoutes } from '../features/drugs/routes';
import { measurementRoutes } from '../features/measurements/routes';
import { messageRoutes } from '../features/messages/routes';
import { patientRecordRoutes } from '../features/patientRecord/routes';
import { patientRoutes } from '../features/patients/routes';
import { questionnaireRoutes } from '../features/questionnaires/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { staffRoutes } from '../features/staff/routes';
import { symptomRoutes } from '../features/symptoms/routes';
import type { AreaRoutes } from '../shared/routing';
import { NotFoundPage, RouteErrorPage } from './ErrorPages';
import { LoadingScreen } from './LoadingScreen';
import { ProfessionalGate, SessionGate, SignedInGate, SignedOutGate } from './sessionGates';

const areas: AreaRoutes[] = [
  accessCodeRoutes,
  accountRoutes,
  alertRoutes,
  auditRoutes,
  centreRoutes,
  deletionRoutes,
  drugRoutes,
  measurementRoutes,
  messageRoutes,
  patientRecordRoutes,
  patientRoutes,
  questionnaireRoutes,
  scheduleRoutes,
  staffRoutes,
  symptomRoutes,
];

function collectRoutes(parent: keyof AreaRoutes): RouteObject[] {
  return areas.flatMap(area => area[parent] ?? []);
}

const professionalRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="patients" replace /> },
  ...collectRoutes('pages'),
  {
    path: 'protocols',
    lazy: async () => ({ Component: (await import('./layout/ProtocolsLayout')).ProtocolsLayout }),
    children: [
      { index: true, element: <Navigate to="symptoms" replace /> },
      ...collectRoutes('protocolTabs'),
    ],
  },
  {
    path: 'centre',
    lazy: async () => ({ Component: (await import('./layout/CentreLayout')).CentreLayout }),
    children: collectRoutes('centreTabs'),
  },
];

const signedInRoutes: RouteObject[] = [
  { Component: ProfessionalGate, children: professionalRoutes },
  {
    path: 'patients/:patientId',
    lazy: async () => ({
      Component: (await import('../features/patientRecord/PatientRecordPage')).PatientRecordPage,
    }),
    children: collectRoutes('patientRecordTabs'),
  },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    Component: SessionGate,
    ErrorBoundary: RouteErrorPage,
    HydrateFallback: LoadingScreen,
    children: [
      { Component: SignedOutGate, children: signedOutRoutes },
      // A page's error is caught inside the shell, which keeps watching for alerts.
      {
        Component: SignedInGate,
        children: [{ ErrorBoundary: RouteErrorPage, children: signedInRoutes }],
      },
    ],
  },
];
