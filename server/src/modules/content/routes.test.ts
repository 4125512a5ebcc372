import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
const FEVER_PATH = '/content/symptomProtocol/fever';
const NEW_TITLE = { en: 'High temperature', es: 'Temperatura alta' };
let team;
let administrator;

beforeEach(async () => {
  team = await server.createCareTeam();
  administrator = await server.createProfessional(team.centreId, { isAdministrator: true });
});

async function saveFeverDraft(title) {
  const { published } = (await administrator.api.get(FEVER_PATH).expect(200)).body;
  return (
    await administrator.api
      .put(`${FEVER_PATH}/draft`)
      .send({ ...published.body, title })
      .expect(200)
  ).body;
}

async function publishNewTitle() {
  await saveFeverDraft(NEW_TITLE);
  await administrator.api.post(`${FEVER_PATH}/publish`).expect(200);
}

it('does not send a draft to phones', async () => {
  const { cursor } = await team.patient.pullChanges();

  await saveFeverDraft(NEW_TITLE);

  expect((await team.patient.pullChanges(cursor)).content).toEqual([]);
});

it('sends only the newly published version at the next sync', async () => {
  const { cursor } = await team.patient.pullChanges();

  await publishNewTitle();

  expect((await team.patient.pullChanges(cursor)).content).toMatchObject([
    { key: 'fever', version: 2, body: { title: NEW_TITLE } },
  ]);
});

it('keeps the earlier version readable', async () => {
  await publishNewTitle();

  const response = await team.patient.api.get('/published-content/symptomProtocol/fever?version=1');

  expect(response.body.body.title).not.toEqual(NEW_TITLE);
});

it("leaves another centre's content unchanged", async () => {
  const otherTeam = await server.createCareTeam();

  await publishNewTitle();

  expect((await otherTeam.professional.api.get(FEVER_PATH)).body.published.version).toBe(1);
});

it("returns the validator's issues with an incomplete draft", async () => {
  const { draft } = await saveFeverDraft({ ...NEW_TITLE, es: '' });

  expect(draft.issues).toEqual([
    { code: expect.any(String), path: expect.stringContaining('title') },
  ]);
});

it('refuses to publish a draft that has issues', async () => {
  await saveFeverDraft({ ...NEW_TITLE, es: '' });

  expect((await administrator.api.post(`${FEVER_PATH}/publish`)).body.code).toBe('content_invalid');
});

it('refuses to publish a later version without the 38.0 °C answer', async () => {
  await publishNewTitle();
  const protocol = (await administrator.api.get(FEVER_PATH)).body.published.body;
  const question = protocol.questions.find(({ id }) => id === 'temperature');
  question.options = question.options.filter(({ id }) => id !== 'from_38');
  await administrator.api.put(`${FEVER_PATH}/draft`).send(protocol).expect(200);

  const response = await administrator.api.post(`${FEVER_PATH}/publish`);

  expect(response.body.message).toBe('questions.1: required_answer_missing');
});

it('has nothing to publish after the draft is discarded', async () => {
  await saveFeverDraft(NEW_TITLE);

  await administrator.api.delete(`${FEVER_PATH}/draft`).expect(204);

  expect((await administrator.api.post(`${FEVER_PATH}/publish`)).body.code).toBe('draft_missing');
});

it('filters the list to the items with a draft', async () => {
  await saveFeverDraft(NEW_TITLE);

  const response = await administrator.api.get('/content/symptomProtocol?status=draft');

  expect(response.body).toMatchObject({ totalCount: 1, items: [{ key: 'fever' }] });
});

it.each(['Capecitabina', 'xeloda'])('finds a drug by the name %s', async q => {
  const response = await administrator.api.get('/content/drug').query({ q });

  expect(response.body.items).toMatchObject([{ key: 'capecitabine' }]);
});

it('orders the list by the names in the requested language', async () => {
  const response = await administrator.api.get('/content/symptomProtocol?language=es');

  const titles = response.body.items.map(entry => entry.published.body.title.es);
  expect(titles).toEqual(titles.toSorted(new Intl.Collator('es').compare));
});

it.each([
  ['pharmacist', 204],
  ['nurse', 403],
])('answers a %s who edits the drug table with %i', async (role, expectedStatus) => {
  const professional = await server.createProfessional(team.centreId, { role });

  expect((await professional.api.delete('/content/drug/capecitabine/draft')).status).toBe(
    expectedStatus,
  );
});
