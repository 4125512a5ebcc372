import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
const FATIGUE_PATH = '/content/symptomProtocol/fatigue';
let team;
let administrator;

beforeEach(async () => {
  team = await server.createCareTeam();
  administrator = await server.createProfessional(team.centreId, { isAdministrator: true });
});

function withdrawItem(path) {
  return administrator.api.post(`${path}/withdrawal`);
}

it('tells phones of a withdrawal at the next sync', async () => {
  const { cursor } = await team.patient.pullChanges();

  await withdrawItem(FATIGUE_PATH).expect(204);

  expect((await team.patient.pullChanges(cursor)).content).toMatchObject([
    { key: 'fatigue', version: 1, isWithdrawn: true },
  ]);
});

it('tells phones of a restored item', async () => {
  await withdrawItem(FATIGUE_PATH).expect(204);
  const { cursor } = await team.patient.pullChanges();

  await administrator.api.delete(`${FATIGUE_PATH}/withdrawal`).expect(204);

  expect((await team.patient.pullChanges(cursor)).content).toMatchObject([
    { key: 'fatigue', isWithdrawn: false },
  ]);
});

it('restores an item when its next version is published', async () => {
  await withdrawItem(FATIGUE_PATH).expect(204);
  const { published } = (await administrator.api.get(FATIGUE_PATH)).body;
  await administrator.api.put(`${FATIGUE_PATH}/draft`).send(published.body).expect(200);

  const response = await administrator.api.post(`${FATIGUE_PATH}/publish`);

  expect(response.body.published).toMatchObject({ version: 2, isWithdrawn: false });
});

it("leaves another centre's item published", async () => {
  const { professional } = await server.createCareTeam();

  await withdrawItem(FATIGUE_PATH).expect(204);

  expect((await professional.api.get(FATIGUE_PATH)).body.published.isWithdrawn).toBe(false);
});

it.each([
  'symptomProtocol/fever',
  'symptomProtocol/pain',
  'symptomProtocol/other',
  'measurementProtocol/default',
])('refuses to withdraw %s', async path => {
  expect((await withdrawItem(`/content/${path}`)).body.code).toBe('content_required');
});

it('refuses a nurse who withdraws a drug', async () => {
  const nurse = await server.createProfessional(team.centreId, { role: 'nurse' });

  expect((await nurse.api.post('/content/drug/capecitabine/withdrawal')).status).toBe(403);
});

it('leaves a withdrawn drug out of the search', async () => {
  await withdrawItem('/content/drug/capecitabine').expect(204);

  expect((await team.patient.api.get('/drugs?q=capecitabine')).body.items).toEqual([]);
});

it('still serves a withdrawn drug to the patients who take it', async () => {
  await withdrawItem('/content/drug/capecitabine').expect(204);

  expect((await team.patient.pullChanges()).content).toContainEqual(
    expect.objectContaining({ kind: 'drug', key: 'capecitabine' }),
  );
});

it('refuses to assign a withdrawn questionnaire', async () => {
  const [{ key }] = (await administrator.api.get('/content/questionnaire')).body.items;
  await withdrawItem(`/content/questionnaire/${key}`).expect(204);

  const response = await team.professional.api
    .post(`/patients/${team.patient.id}/assignments`)
    .send({
      kind: 'questionnaire',
      refId: key,
      recurrence: { type: 'once' },
      timesOfDay: ['10:00'],
      startDate: '2027-01-13',
      endDate: null,
      notes: '',
    });

  expect(response.body).toMatchObject({ code: 'not_found', field: 'refId' });
});
