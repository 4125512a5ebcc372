import { ApiError, type Schemas } from '@senda/api-client';
import type { AlertClosure } from '@senda/domain';
import { renderApp } from './render';
import {
  signInProfessional,
  TEST_PATIENT,
  TEST_PROFESSIONAL_ACCOUNT,
  type InMemoryServer,
} from './server';
import { createTestServices, TEST_NOW, type TestServices } from './services';

type Alert = Schemas['Alert'];

interface ProfessionalMode {
  services: TestServices;
  /** The closures that the server accepted. */
  closures: AlertClosure[];
}

const PATIENT_DETAILS: Schemas['PatientDetails'] = {
  ...TEST_PATIENT,
  statusReason: null,
  isActivated: true,
  lastSyncAt: TEST_NOW,
  isSyncOverdue: false,
};

export function createAlert(overrides: Partial<Alert> = {}): Alert {
  const title = { en: 'Fever 38.4 °C', es: 'Fiebre 38,4 °C' };
  return {
    id: 'alert-1',
    patient: TEST_PATIENT,
    sourceType: 'measure',
    sourceId: 'source-1',
    cause: 'fever',
    level: 'red',
    status: 'open',
    title,
    detail: null,
    raisedAt: TEST_NOW,
    dueAt: '2027-01-12T07:30:00.000Z',
    assignee: null,
    closedAt: null,
    closedBy: null,
    outcome: null,
    closingNote: null,
    stopRuleDrugNames: [],
    occurrences: [{ sourceId: 'source-1', title, raisedAt: TEST_NOW, retractedAt: null }],
    ...overrides,
  };
}

function createListItem(
  overrides: Partial<Schemas['PatientListItem']>,
): Schemas['PatientListItem'] {
  return {
    ...PATIENT_DETAILS,
    treatments: [],
    adherence: { takenCount: 0, dueCount: 0, percent: null },
    unseenChangeCount: 0,
    openAlertCount: 0,
    mostUrgentAlert: null,
    unreadMessageCount: 0,
    ...overrides,
  };
}

function addPatientRoutes(server: InMemoryServer, alerts: Alert[]): void {
  server.addRoute('get', '/patients', ({ query }) => ({
    items: [
      createListItem({ openAlertCount: alerts.length, mostUrgentAlert: alerts[0] ?? null }),
      createListItem({ id: 'patient-2', name: 'Luis Serrano' }),
    ].filter(item => query.filter !== 'alerts' || item.openAlertCount > 0),
    hasMore: false,
  }));
  server.addRoute('get', '/patients/{patientId}', () => PATIENT_DETAILS);
  for (const collection of [
    'medications',
    'medication-changes',
    'measurements',
    'timeline',
  ] as const) {
    server.addRoute('get', `/patients/{patientId}/${collection}`, () => ({
      items: [],
      nextBefore: null,
    }));
  }
}

function addAlertRoutes(server: InMemoryServer, alerts: Alert[], closures: AlertClosure[]): void {
  const { professionalId, name, role } = TEST_PROFESSIONAL_ACCOUNT;
  const listAlerts = (): Schemas['AlertPage'] => ({ items: alerts, hasMore: false });
  server.addRoute('get', '/alerts', listAlerts);
  server.addRoute('get', '/patients/{patientId}/alerts', listAlerts);
  server.addRoute('put', '/patients/{patientId}/alerts/{alertId}/assignee', ({ body }) =>
    Object.assign(alerts[0], {
      assignee: body.assigneeId === professionalId ? { id: professionalId, name, role } : null,
    }),
  );
  server.addRoute('post', '/patients/{patientId}/alerts/{alertId}/close', ({ body }) => {
    if (body.occurrenceCount !== alerts[0].occurrences.length) {
      throw new ApiError(409, 'alert_changed', 'occurrenceCount is outdated');
    }
    closures.push(body);
    return alerts.shift();
  });
}

/** Renders the app for a professional with two patients. A test may change `alerts` afterwards. */
export async function renderProfessionalApp(alerts: Alert[] = []): Promise<ProfessionalMode> {
  const services = await createTestServices();
  const closures: AlertClosure[] = [];
  addPatientRoutes(services.server, alerts);
  addAlertRoutes(services.server, alerts, closures);
  await signInProfessional(services);
  await renderApp({ services });
  return { services, closures };
}
