import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_PASSWORD } from '../dev/factories';
import { socketEvents } from '../src/modules';
import { ACCESS_EXPECTATIONS, OUTSIDERS, OWN_DATA } from './accessExpectations';
import { API_ROUTES, createSampleInput, sendRequest } from './openApiRequests';
import { CONFIDENTIAL_MARKER, createPopulatedPatient } from './populatedPatient';
import { setUpTestServer, START_TIME } from './testServer';

const server = setUpTestServer();
let target;
let users;

beforeAll(async () => {
  target = await createPopulatedPatient(server);
  const { centreId, patient } = target;
  users = {
    deactivatedProfessional: await server.createProfessional(centreId, {
      isAdministrator: true,
      deactivatedAt: START_TIME,
      careLinks: { create: { patientId: patient.id, grantedAt: START_TIME } },
    }),
    otherPatient: await server.createPatient(centreId),
    patientBeforeConsent: await server.createPatient(centreId),
    lockedPatient: await server.createPatient(centreId),
    unlinkedProfessional: await server.createProfessional(centreId),
    unlinkedAdministrator: await server.createProfessional(centreId, { isAdministrator: true }),
    otherCentreAdministrator: await server.createProfessional(await server.createCentre(), {
      isAdministrator: true,
    }),
  };
  await users.lockedPatient.api
    .post('/deletion-requests')
    .send({ password: users.lockedPatient.password });
  target.ids.requestId = (await server.prisma.deletionRequest.findFirstOrThrow()).id;
});

/** Returns a new token, after undoing what earlier requests did to the outsiders' own accounts. */
async function createOutsiderToken(outsider) {
  await server.prisma.patient.update({
    where: { id: users.patientBeforeConsent.id },
    data: { consentAt: null, consentVersion: null },
  });
  await server.prisma.centre.updateMany({ data: { isTotpRequired: false } });
  return outsider === 'anonymous' ? '' : (await server.signIn(users[outsider])).accessToken;
}

/** The right password takes an administrator past the confirmation, to the check of the centre. */
function getCredentials(route) {
  return route.operationId === 'confirmDeletion' ? { password: DEMO_PASSWORD } : {};
}

async function sendOutsiderRequest(outsider, route) {
  const client = server.createClient(await createOutsiderToken(outsider));
  const { status, text = '' } = await sendRequest(
    client,
    route,
    createSampleInput(route, { ...target.ids, ...getCredentials(route) }),
  );
  return { status, text };
}

async function emitOutsiderEvent(outsider, eventName) {
  const statusByRefusal = { unauthenticated: 401, consent_required: 403, record_locked: 423 };
  const socket = await server
    .connectSocket(await createOutsiderToken(outsider))
    .catch(error => error);
  if (socket instanceof Error) {
    return { status: statusByRefusal[socket.message], text: '' };
  }
  const acknowledgement = await socket.emitWithAck(eventName, {
    patientId: target.patient.id,
    messageId: randomUUID(),
    messageIds: [randomUUID()],
    body: 'Hello',
    attachmentIds: [],
    sentAt: START_TIME,
    readAt: START_TIME,
  });
  return { status: acknowledgement.error?.status ?? 200, text: JSON.stringify(acknowledgement) };
}

function loadTargetState() {
  return server.prisma.patient.findUnique({
    where: { id: target.patient.id },
    include: {
      codes: true,
      user: { include: { sessions: true } },
      careLinks: {
        include: { professional: { include: { codes: true } } },
        orderBy: { professionalId: 'asc' },
      },
    },
  });
}

async function checkOutsiders(name, sendAsOutsider) {
  const expectation = ACCESS_EXPECTATIONS.find(({ names }) => names.includes(name));
  expect(expectation, `ACCESS_EXPECTATIONS must list ${name}`).toBeDefined();
  const expectedState = await loadTargetState();

  for (const outsider of OUTSIDERS) {
    const expectedStatus = expectation.statuses[outsider] ?? OWN_DATA;
    const { status, text } = await sendAsOutsider(outsider);

    expect
      .soft(status, outsider)
      .toEqual(
        expectedStatus === OWN_DATA ? expect.toSatisfy(value => value < 500) : expectedStatus,
      );
    expect
      .soft(text, outsider)
      .not.toMatch(new RegExp(`${CONFIDENTIAL_MARKER}|${target.patient.id}|${target.ids.alertId}`));
  }
  expect(await loadTargetState()).toEqual(expectedState);
}

describe("an outsider neither reads nor changes a patient's data", () => {
  it.each(API_ROUTES)('through $operationId', route =>
    checkOutsiders(route.operationId, outsider => sendOutsiderRequest(outsider, route)),
  );

  it.each(socketEvents)('through the socket event $name', ({ name }) =>
    checkOutsiders(name, outsider => emitOutsiderEvent(outsider, name)),
  );
});

const linkedRoutes = API_ROUTES.filter(route =>
  ACCESS_EXPECTATIONS.some(
    ({ names, statuses }) =>
      names.includes(route.operationId) && statuses.unlinkedProfessional === 404,
  ),
);

it.each(linkedRoutes)(
  "refuses $operationId to the centre's administrator without a CareLink",
  async route => {
    expect((await sendOutsiderRequest('unlinkedAdministrator', route)).status).toBe(404);
  },
);

// Shows that the refusals above come from the access check and not from a wrong id.
it.each(linkedRoutes.filter(route => route.method === 'get'))(
  'serves and audits $operationId for the care team',
  async route => {
    const countAuditEntries = () =>
      server.prisma.auditEntry.count({
        where: { patientId: target.patient.id, professionalId: target.professional.id },
      });
    const previousCount = await countAuditEntries();

    await sendRequest(target.professional.api, route, createSampleInput(route, target.ids)).expect(
      200,
    );

    expect(await countAuditEntries()).toBe(previousCount + 1);
  },
);
