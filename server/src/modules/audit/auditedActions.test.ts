import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let team;

beforeEach(async () => {
  team = await server.createCareTeam();
});

it.each(['handover', 'deactivation'])(
  'audits for each patient the access that a %s grants',
  async route => {
    const administrator = await server.createProfessional(team.centreId, { isAdministrator: true });
    const successor = await server.createProfessional(team.centreId);

    await administrator.api
      .post(`/staff/${team.professional.id}/${route}`)
      .send({ successorId: successor.id })
      .expect(204);

    expect(
      await server.prisma.auditEntry.findMany({ where: { patientId: team.patient.id } }),
    ).toMatchObject([
      { action: 'grantCareLink', professionalId: administrator.id, subject: successor.id },
    ]);
  },
);

it('does not tell the patient that reading a message changed the record', async () => {
  const socket = await team.professional.connectSocket();

  await socket.emitWithAck('message:read', {
    patientId: team.patient.id,
    messageIds: [randomUUID()],
    readAt: START_TIME,
  });

  expect((await team.patient.api.get('/patient-record/access-log')).body.items).toMatchObject([
    { hasChanges: false },
  ]);
});
