import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function readPatientAlerts() {
  const team = await server.createCareTeam();
  await team.professional.api.get(`/patients/${team.patient.id}/alerts`).expect(200);
  return team;
}

it("records a professional's read of a patient's data", async () => {
  const { professional, patient } = await readPatientAlerts();

  expect(
    await server.prisma.auditEntry.findMany({ where: { patientId: patient.id } }),
  ).toMatchObject([
    {
      professionalId: professional.id,
      action: 'listPatientAlerts',
      isWrite: false,
      createdAt: server.clock.now(),
    },
  ]);
});

it.each([
  "UPDATE audit_entries SET action = 'edited'",
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('refuses %s', async statement => {
  await readPatientAlerts();

  await expect(server.services.pool.query(statement)).rejects.toThrow('append-only');
});
