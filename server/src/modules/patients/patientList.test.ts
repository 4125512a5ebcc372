import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PatientOptions } from '../../../dev/factories';
import { insertAlert } from '../../../test/alertRows';
import { CAPECITABINE_PRESCRIPTION } from '../../../test/symptoms';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

async function createList() {
  const centreId = await server.createCentre();
  const { id, api } = await server.createProfessional(centreId);
  const addPatient = (name: string, options?: PatientOptions) =>
    server.createPatient(centreId, { name, careTeam: [id], ...options });
  const fetchPage = async (query = {}) =>
    (await api.get('/patients').query(query).expect(200)).body;

  async function addTreatedPatient(name: string, prescription = {}) {
    const path = `/patients/${(await addPatient(name)).id}/medications`;
    const { body } = await api
      .post(path)
      .send({ ...CAPECITABINE_PRESCRIPTION, ...prescription })
      .expect(201);
    return {
      holdPrescription: () => api.post(`${path}/${body.id}/hold`).send({ reason: 'Low platelets' }),
    };
  }

  async function addAlertedPatient(name: string, ...alerts: Parameters<typeof insertAlert>[2][]) {
    const patient = await addPatient(name);
    await Promise.all(alerts.map(alert => insertAlert(server.services, patient.id, alert)));
  }

  async function addPatientWithMessage(name: string) {
    const patient = await addPatient(name);
    await patient.pushOperation('message.send', {
      messageId: randomUUID(),
      body: 'Hello',
      attachmentIds: [],
    });
  }

  return {
    addPatient,
    addTreatedPatient,
    addAlertedPatient,
    addPatientWithMessage,
    fetchPage,
    fetchNames: async (query = {}) =>
      (await fetchPage(query)).items.map((item: { name: string }) => item.name),
    fetchCounts: async () => (await api.get('/patients/counts').expect(200)).body,
  };
}

describe('who is listed', () => {
  it.each([
    ['an unlinked patient', { careTeam: [] }],
    ['a patient who requested deletion', { deletionRequestedAt: START_TIME }],
  ])('omits %s from the page and the counts', async (_description, options) => {
    const list = await createList();
    await insertAlert(server.services, (await list.addPatient('Ana', options)).id);

    expect(await list.fetchNames()).toEqual([]);
    expect(await list.fetchCounts()).toMatchObject({ patientCount: 0, amberAlertCount: 0 });
  });

  it('keeps a discharged patient only while an alert is open', async () => {
    const list = await createList();
    await list.addPatient('Ana', { status: 'discharged' });
    await insertAlert(server.services, (await list.addPatient('Bea', { status: 'discharged' })).id);

    expect(await list.fetchNames()).toEqual(['Bea']);
  });
});

describe('order', () => {
  it('is red, then amber by due time, then the rest by name', async () => {
    const list = await createList();
    await list.addPatient('Bea');
    await list.addAlertedPatient('Álvaro', { status: 'closed', level: 'red' });
    await list.addAlertedPatient('Cris', {});
    await list.addAlertedPatient('Dora', { dueAt: '2027-01-11T00:00:00Z' });
    await list.addAlertedPatient('Eva', {}, { level: 'red' });

    expect(await list.fetchNames()).toEqual(['Eva', 'Dora', 'Cris', 'Álvaro', 'Bea']);
  });

  it('ignores alerts when sorted by name', async () => {
    const list = await createList();
    await list.addAlertedPatient('Bea', { level: 'red' });
    await list.addPatient('Ana');

    expect(await list.fetchNames({ sort: 'name' })).toEqual(['Ana', 'Bea']);
  });

  it('starts with the oldest sync when sorted by last sync', async () => {
    const list = await createList();
    await list.addPatient('Ana', { lastSyncAt: START_TIME });
    await list.addPatient('Bea', { lastSyncAt: '2027-01-02T00:00:00Z' });

    expect(await list.fetchNames({ sort: 'lastSync' })).toEqual(['Bea', 'Ana']);
  });

  it('gives each patient once across pages', async () => {
    const list = await createList();
    await list.addAlertedPatient('Zoe', { level: 'red' }, { level: 'red' }, {});
    await Promise.all(['Ana', 'Bea', 'Cris'].map(name => list.addPatient(name)));

    expect(await list.fetchPage({ limit: 2 })).toMatchObject({
      items: [{ name: 'Zoe' }, { name: 'Ana' }],
      hasMore: true,
    });
    expect(await list.fetchPage({ limit: 2, offset: 2 })).toMatchObject({
      items: [{ name: 'Bea' }, { name: 'Cris' }],
      hasMore: false,
    });
  });
});

describe('search', () => {
  it.each([
    ['NUNEZ, jose', ['José Núñez']],
    ['h_77', ['José Núñez']],
    ['%', []],
    ['a_a', []],
  ])('for "%s" finds %j', async (q, expectedNames) => {
    const list = await createList();
    await list.addPatient('José Núñez', { recordNumber: 'H_7712' });
    await list.addPatient('Ana Gil');

    expect(await list.fetchNames({ q })).toEqual(expectedNames);
  });

  it('finds a discharged patient', async () => {
    const list = await createList();
    await list.addPatient('Ana', { status: 'discharged' });

    expect(await list.fetchNames({ q: 'ana' })).toEqual(['Ana']);
  });
});

describe('filters and counts', () => {
  /** Each patient is named after the one condition that they meet. */
  async function createMixedList() {
    const list = await createList();
    await list.addAlertedPatient('red', { level: 'red' });
    await list.addAlertedPatient('amber', {}, {});
    await list.addPatientWithMessage('unread');
    await (await list.addTreatedPatient('held')).holdPrescription();
    await list.addTreatedPatient('ends in 7 days', { endDate: '2027-01-19' });
    await list.addTreatedPatient('ends in 8 days', { endDate: '2027-01-20' });
    await list.addPatient('synced 72 h ago', { lastSyncAt: '2027-01-09T07:00:00Z' });
    await list.addPatient('synced 71 h ago', { lastSyncAt: '2027-01-09T08:00:00Z' });
    await list.addPatient('no account', { userId: null, consentAt: null });
    await list.addPatient('paused', { status: 'paused', lastSyncAt: '2027-01-01T00:00:00Z' });
    await list.addPatient('discharged', { status: 'discharged' });
    return list;
  }

  it.each([
    ['alerts', ['red', 'amber']],
    ['redAlerts', ['red']],
    ['amberAlerts', ['amber']],
    ['unread', ['unread']],
    ['unseenChanges', ['held']],
    ['endingSoon', ['ends in 7 days']],
    ['syncOverdue', ['synced 72 h ago']],
    ['notActivated', ['no account']],
    ['paused', ['paused']],
    ['discharged', ['discharged']],
  ])('filter %s lists %j', async (filter, expectedNames) => {
    const list = await createMixedList();

    expect(await list.fetchNames({ filter })).toEqual(expectedNames);
  });

  it('counts patients and waiting work', async () => {
    const list = await createMixedList();

    expect(await list.fetchCounts()).toEqual({
      patientCount: 10,
      patientWithAlertsCount: 2,
      patientWithUnreadCount: 1,
      redAlertCount: 1,
      amberAlertCount: 2,
      unreadMessageCount: 1,
      unseenChangeCount: 1,
    });
  });
});

describe('a row', () => {
  it('shows the red alert ahead of an overdue amber', async () => {
    const list = await createList();
    await list.addAlertedPatient('Ana', { dueAt: '2027-01-11T00:00:00Z' }, { level: 'red' });

    expect((await list.fetchPage()).items).toMatchObject([
      { openAlertCount: 2, mostUrgentAlert: { level: 'red' } },
    ]);
  });

  it("counts only that patient's unread messages", async () => {
    const list = await createList();
    await list.addPatient('Ana');
    await list.addPatientWithMessage('Bea');

    expect((await list.fetchPage()).items).toMatchObject([
      { unreadMessageCount: 0 },
      { unreadMessageCount: 1 },
    ]);
  });

  it('shows a held treatment with its unseen change', async () => {
    const list = await createList();
    await (await list.addTreatedPatient('Ana')).holdPrescription();

    expect((await list.fetchPage()).items).toMatchObject([
      {
        treatments: [{ name: { en: 'Capecitabine', es: 'Capecitabina' }, phase: 'held' }],
        unseenChangeCount: 1,
      },
    ]);
  });

  it('flags a phone that has never synced 72 h after consent', async () => {
    const list = await createList();
    await list.addPatient('Ana', { consentAt: '2027-01-09T07:00:00Z' });

    expect((await list.fetchPage()).items).toMatchObject([
      { lastSyncAt: null, isSyncOverdue: true },
    ]);
  });
});
