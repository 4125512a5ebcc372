import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer, START_TIME } from '../../../test/testServer';
import { starterContent } from '..';
import { createCentre, type NewCentre } from './createCentre';

const server = setUpTestServer();

const PHONES = { urgentPhone: '+34 900 111 222', emergencyPhone: '112' };
const TERMS = { consentTerms: { en: 'Our terms', es: 'Nuestras condiciones' } };
const APPROVAL = { contentApprovedBy: 'Oncology committee', isTotpRequired: false };
const NEW_PATIENT = { name: 'Luis Romero', recordNumber: '7', birthDate: '1950-01-01' };

function createCentreInput(): NewCentre {
  return {
    name: `Hospital ${randomUUID()}`,
    timeZone: 'Atlantic/Canary',
    language: 'es',
    administrator: { name: 'Ana Gil', role: 'physician' },
  };
}

/** Creates a centre as the command does, and returns its first administrator's client. */
async function startFirstRun() {
  const { invitation } = await createCentre(server.services, createCentreInput(), starterContent);
  const { body } = await server.api
    .post('/auth/invitation')
    .send({
      code: invitation.code,
      deviceId: 'test',
      email: `${randomUUID()}@example.org`,
      password: 'green river morning',
    })
    .expect(201);
  return server.createClient(body.accessToken);
}

async function createApprovedCentre() {
  const { centreId, professional, patient } = await server.createCareTeam();
  const administrator = await server.createProfessional(centreId, { isAdministrator: true });
  return { api: administrator.api, professional, patient };
}

describe('a new centre', () => {
  it('makes the invited person its administrator', async () => {
    const api = await startFirstRun();

    expect((await api.get('/account')).body).toMatchObject({
      name: 'Ana Gil',
      role: 'physician',
      isAdministrator: true,
    });
  });

  it('holds every item of starter content', async () => {
    const { centreId } = await createCentre(server.services, createCentreInput(), starterContent);

    expect(await server.prisma.contentVersion.count({ where: { centreId } })).toBe(
      starterContent.length,
    );
  });

  it('is not created twice by a repeated command', async () => {
    const input = createCentreInput();
    await createCentre(server.services, input, []);

    await expect(createCentre(server.services, input, [])).rejects.toThrow('already exists');
  });
});

describe('the first run', () => {
  it('creates no patient before the content is approved', async () => {
    const api = await startFirstRun();
    await api.patch('/centre/settings').send(PHONES).expect(204);
    await api.post('/centre/consent-terms').send(TERMS).expect(204);

    const response = await api.post('/patients').send(NEW_PATIENT).expect(409);

    expect(response.body.code).toBe('centre_setup_incomplete');
  });

  it('cannot end without the telephone numbers', async () => {
    const api = await startFirstRun();
    await api.post('/centre/consent-terms').send(TERMS).expect(204);

    expect((await api.post('/centre/setup').send(APPROVAL)).body.code).toBe(
      'centre_setup_incomplete',
    );
  });

  it('cannot end without published consent terms', async () => {
    const api = await startFirstRun();
    await api.patch('/centre/settings').send(PHONES).expect(204);

    expect((await api.post('/centre/setup').send(APPROVAL)).body.code).toBe(
      'centre_setup_incomplete',
    );
  });

  it('records who approved the content and when', async () => {
    const api = await startFirstRun();
    await api.patch('/centre/settings').send(PHONES);
    await api.post('/centre/consent-terms').send(TERMS);

    await api.post('/centre/setup').send(APPROVAL).expect(204);

    expect((await api.get('/centre/settings')).body).toMatchObject({
      ...APPROVAL,
      contentApprovedAt: START_TIME,
    });
  });

  it('does not let a second approval replace the first', async () => {
    const { api } = await createApprovedCentre();

    expect((await api.post('/centre/setup').send(APPROVAL)).body.code).toBe(
      'centre_setup_complete',
    );
  });
});

describe('centre settings', () => {
  it("reach a patient's phone at its next sync", async () => {
    const { api, patient } = await createApprovedCentre();
    const { cursor } = await patient.pullChanges();

    await api.patch('/centre/settings').send(PHONES).expect(204);

    expect((await patient.pullChanges(cursor)).centre).toMatchObject(PHONES);
  });

  it.each([
    ['urgentPhone', { urgentPhone: '' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['emergencyInstructions.es', { emergencyInstructions: { en: 'Call.', es: ' ' } }],
    ['teamHours.closesAt', { teamHours: { weekdays: [1], opensAt: '15:00', closesAt: '08:00' } }],
    ['amberAlertDueMinutes', { amberAlertDueMinutes: 1441 }],
  ])('refuse an invalid %s', async (field, changes) => {
    const { api } = await createApprovedCentre();

    expect((await api.patch('/centre/settings').send(changes)).body).toMatchObject({
      code: 'validation_failed',
      field,
    });
  });

  it('cannot be changed by a professional who is not an administrator', async () => {
    const { professional } = await createApprovedCentre();

    expect((await professional.api.patch('/centre/settings').send(PHONES)).status).toBe(403);
  });
});

describe('consent terms', () => {
  it('ask patients again when the text changes', async () => {
    const { api, patient } = await createApprovedCentre();

    await api.post('/centre/consent-terms').send(TERMS).expect(204);

    expect((await patient.api.get('/account')).body.consentStatus).toBe('outdated');
  });

  it('do not ask again for an unchanged text', async () => {
    const { api, patient } = await createApprovedCentre();
    const { consentTerms } = (await api.get('/centre/settings')).body;

    await api.post('/centre/consent-terms').send({ consentTerms }).expect(204);

    expect((await patient.api.get('/account')).body.consentStatus).toBe('current');
  });
});
