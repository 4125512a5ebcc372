import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import {
  API_ROUTES,
  createSample,
  createSampleInput,
  OPERATION_SCHEMAS,
  sendRequest,
} from './openApiRequests';
import { createPopulatedPatient } from './populatedPatient';
import { setUpTestServer } from './testServer';

const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const VARIANT_COUNT = Number(process.env.MALFORMED_INPUT_COUNT ?? 25);

const malformedValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, true, [], {}, [null], 0, -1, 0.001, 2 ** 31, 2 ** 53 - 1, 1e308),
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud800',
    "%_\\'",
    '__proto__',
    'constructor',
    '9'.repeat(30),
    'x'.repeat(5000),
  ),
  fc.constantFrom(
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '2027-02-30',
    '24:00',
    '0000-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
    '0001-01-01T00:00:00Z',
    '00000000-0000-0000-0000-000000000000',
  ),
);

const server = setUpTestServer({ environment: { REQUESTS_PER_MINUTE: '1000000' } });
let team;

beforeAll(async () => {
  team = await createPopulatedPatient(server);
  await server.prisma.professional.update({
    where: { id: team.professional.id },
    data: { isAdministrator: true },
  });
  team.ids.professionalId = (await server.createProfessional(team.centreId)).id;
  team.ids.timeZone = 'Europe/Madrid';
});

function listPaths(value, parentPath = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    [...parentPath, key],
    ...listPaths(child, [...parentPath, key]),
  ]);
}

/** Returns inputs that are well formed but for one malformed value each. */
function createVariants(createInput, paths) {
  return fc
    .sample(fc.tuple(fc.constantFrom(...paths), malformedValue), {
      seed: SEED,
      numRuns: VARIANT_COUNT,
    })
    .map(([path, value]) => {
      const input = createInput();
      const parent = path.slice(0, -1).reduce((node, key) => node[key], input);
      parent[path.at(-1)] = value;
      return input;
    });
}

it.each(API_ROUTES.filter(route => route.parameters ?? route.requestBody))(
  'answers malformed input to $operationId without a 5xx',
  async route => {
    await server.prisma.centre.updateMany({ data: { isTotpRequired: false } });
    const isPatientRoute = /Access: (patient|account)\./.test(route.description);
    const { api } = await server.signIn(isPatientRoute ? team.patient : team.professional);
    const createInput = () => createSampleInput(route, team.ids);
    const paths = listPaths(createInput()).filter(path => path.length > 1 || path[0] === 'body');

    for (const input of createVariants(createInput, paths)) {
      const response = await sendRequest(api, route, input);

      expect(response.status, JSON.stringify(input)).toBeLessThan(500);
    }
  },
);

it.each(OPERATION_SCHEMAS)(
  'never asks the phone to retry a malformed $properties.type.const',
  async schema => {
    const { patient, ids } = await createPopulatedPatient(server);
    const createOperation = () => createSample(schema, { ...ids, id: undefined, value1: 70 });
    const paths = listPaths(createOperation()).filter(([key]) => key !== 'id');

    for (const operation of createVariants(createOperation, paths)) {
      const [result] = await patient.pushOperations([operation]);

      expect(result.status, JSON.stringify(operation)).not.toBe('failed');
    }
  },
);
