import { describe, expect, it } from 'vitest';
import type { PatientOptions } from '../../../dev/factories';
import { insertAlert } from '../../../test/alertRows';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

/** Only `professional` is linked to the patient. */
async function createTeam(patientOptions?: PatientOptions) {
  const { centreId, professional, patient } = await server.createCareTeam(patientOptions);
  return {
    professional,
    patient,
    nurse: await server.createProfessional(centreId, { role: 'nurse' }),
    administrator: await server.createProfessional(centreId, { isAdministrator: true }),
    recordPath: `/patients/${patient.id}`,
    teamPath: `/patients/${patient.id}/care-team`,
    administratorPath: `/centre/care-teams/${patient.id}`,
  };
}

describe('a member of the care team', () => {
  it('opens the record to a colleague by adding them', async () => {
    const { professional, nurse, teamPath, recordPath } = await createTeam();

    await professional.api.put(`${teamPath}/${nurse.id}`).expect(204);

    expect((await nurse.api.get(recordPath)).status).toBe(200);
  });

  it('closes the record to a colleague by removing them', async () => {
    const { professional, nurse, teamPath, recordPath } = await createTeam();
    await professional.api.put(`${teamPath}/${nurse.id}`);

    await professional.api.delete(`${teamPath}/${nurse.id}`).expect(204);

    expect((await nurse.api.get(recordPath)).status).toBe(404);
  });

  it("returns a removed colleague's open alerts to the team", async () => {
    const { professional, nurse, patient, teamPath } = await createTeam();
    await professional.api.put(`${teamPath}/${nurse.id}`);
    const { id } = await insertAlert(server.services, patient.id, { assigneeId: nurse.id });

    await professional.api.delete(`${teamPath}/${nurse.id}`);

    expect(await server.prisma.alert.findUnique({ where: { id } })).toMatchObject({
      assigneeId: null,
    });
  });
});

describe('the last member', () => {
  it.each([
    ['active', 409],
    ['paused', 409],
    ['discharged', 204],
  ] as const)('who leaves a patient with status %s gets %i', async (status, expectedHttpStatus) => {
    const { professional, teamPath } = await createTeam({ status });

    expect((await professional.api.delete(`${teamPath}/${professional.id}`)).status).toBe(
      expectedHttpStatus,
    );
  });

  it('cannot leave a discharged patient who has an open alert', async () => {
    const { professional, patient, teamPath } = await createTeam({ status: 'discharged' });
    await insertAlert(server.services, patient.id);

    expect((await professional.api.delete(`${teamPath}/${professional.id}`)).body.code).toBe(
      'care_team_required',
    );
  });

  it('remains when one member leaves while the other is deactivated', async () => {
    const { professional, nurse, administrator, patient, teamPath } = await createTeam();
    await professional.api.put(`${teamPath}/${nurse.id}`);

    await Promise.all([
      professional.api.delete(`${teamPath}/${professional.id}`),
      administrator.api.post(`/staff/${nurse.id}/deactivation`).send({}),
    ]);

    expect((await patient.api.get(teamPath)).body.items).toHaveLength(1);
  });
});

describe('an unlinked professional', () => {
  it('cannot join the team', async () => {
    const { nurse, teamPath, administratorPath } = await createTeam();

    expect((await nurse.api.put(`${teamPath}/${nurse.id}`)).status).toBe(404);
    expect((await nurse.api.put(`${administratorPath}/${nurse.id}`)).status).toBe(403);
  });
});

describe('an administrator without a CareLink', () => {
  it('cannot open the record', async () => {
    const { administrator, recordPath } = await createTeam();

    expect((await administrator.api.get(recordPath)).status).toBe(404);
  });

  it('sees identity and team, and nothing clinical', async () => {
    const { administrator, professional, patient } = await createTeam({
      diagnosis: 'Colon cancer',
    });

    expect((await administrator.api.get('/centre/care-teams')).body.items).toEqual([
      {
        patientId: patient.id,
        name: 'Carmen Ortega',
        recordNumber: '104821',
        isDischarged: false,
        members: [
          { id: professional.id, name: 'Marta Vidal', role: 'pharmacist', grantedAt: START_TIME },
        ],
      },
    ]);
  });

  it('changes the team', async () => {
    const { administrator, professional, nurse, administratorPath, teamPath } = await createTeam();

    await administrator.api.put(`${administratorPath}/${nurse.id}`).expect(204);
    await administrator.api.delete(`${administratorPath}/${professional.id}`).expect(204);

    expect((await nurse.api.get(teamPath)).body.items).toMatchObject([{ id: nurse.id }]);
  });

  it("cannot join the team of another centre's patient", async () => {
    const { administratorPath } = await createTeam();
    const { administrator: otherCentreAdministrator } = await createTeam();

    expect(
      (
        await otherCentreAdministrator.api.put(
          `${administratorPath}/${otherCentreAdministrator.id}`,
        )
      ).status,
    ).toBe(404);
  });
});
