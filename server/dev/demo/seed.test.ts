import { beforeAll, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { issueDemoAccessCode, NEW_PATIENT } from './accessCode';
import { seedDemoCentre } from './seed';

const SEED_TIMEOUT_MS = 300_000;
/** The test clock stands at midnight in this zone. */
const TIME_ZONE = 'America/Denver';

const server = setUpTestServer();

beforeAll(
  () => seedDemoCentre(server.services, server.clock, { timeZone: TIME_ZONE }),
  SEED_TIMEOUT_MS,
);

it('leaves one red alert open', async () => {
  const alerts = await server.prisma.alert.findMany({ where: { status: 'open', level: 'red' } });

  expect(alerts).toMatchObject([{ title: { en: expect.stringContaining('38.6') } }]);
});

it('schedules the doses in the given time zone', async () => {
  const where = { kind: 'dose', localTime: '09:00', localDate: new Date('2027-01-12') } as const;

  const task = await server.prisma.task.findFirstOrThrow({ where });

  expect(task.dueAt).toEqual(new Date('2027-01-12T09:00:00-07:00'));
});

it('issues an access code that activation accepts', async () => {
  const code = await issueDemoAccessCode(server.services);

  const response = await server.api
    .post('/activation')
    .send({ code, birthDate: NEW_PATIENT.birthDate, deviceId: 'phone' });

  expect(response.status).toBe(200);
});
