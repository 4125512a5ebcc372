import type { Drug } from '@senda/domain';
import { beforeAll, expect, it } from 'vitest';
import { createDrugBody } from '../../../packages/domain/src/drugs/test/factories';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
type CareTeam = Awaited<ReturnType<typeof server.createCareTeam>>;
let team: CareTeam;

beforeAll(async () => {
  team = await server.createCareTeam();
});

async function searchIds(q: string): Promise<string[]> {
  const response = await team.patient.api.get('/drugs').query({ q }).expect(200);
  return response.body.items.map((drug: Drug) => drug.id);
}

async function saveDraft({ professional }: CareTeam, key: string): Promise<void> {
  await professional.api.put(`/content/drug/${key}/draft`).send(createDrugBody(key)).expect(200);
}

async function publishDrug(careTeam: CareTeam, key: string): Promise<void> {
  await saveDraft(careTeam, key);
  await careTeam.professional.api.post(`/content/drug/${key}/publish`).expect(200);
}

it.each([
  ['capecit', 'capecitabine'],
  ['SINTROM', 'acenocoumarol'],
  ['fenitoina', 'phenytoin'],
])('finds the starter drug for %s', async (query, expectedId) => {
  expect(await searchIds(query)).toEqual([expectedId]);
});

it('omits a draft', async () => {
  await saveDraft(team, 'draftinib');

  expect(await searchIds('draftinib')).toEqual([]);
});

it('finds a drug that was published after an earlier search', async () => {
  await searchIds('examplinib');

  await publishDrug(team, 'examplinib');

  expect(await searchIds('examplinib')).toEqual(['examplinib']);
});

it("omits another centre's drug", async () => {
  await publishDrug(await server.createCareTeam(), 'foreignib');

  expect(await searchIds('foreignib')).toEqual([]);
});

it('refuses a request without a session', async () => {
  const response = await server.api.get('/drugs').query({ q: 'warfarin' });

  expect(response.status).toBe(401);
});
