import { beforeEach, describe, expect, it } from 'vitest';
import { insertAlert } from '../../../test/alertRows';
import { setUpTestServer, waitForEvent } from '../../../test/testServer';
import { endExpiredCovers } from './covers';

const END_DATE = '2027-01-18';
/** Midnight in Madrid at the end of `END_DATE`. */
const END_TIME = '2027-01-18T23:00:00.000Z';

const server = setUpTestServer();
let centreId;
let absentee;
let successor;
let administrator;
let patient;

beforeEach(async () => {
  ({ centreId, professional: absentee, patient } = await server.createCareTeam());
  successor = await server.createProfessional(centreId);
  administrator = await server.createProfessional(centreId, { isAdministrator: true });
});

function postCover(professional, { id: successorId }, endDate = END_DATE) {
  return professional.api.post('/colleagues/cover').send({ successorId, endDate });
}

function runCoverJob(time = END_TIME) {
  server.clock.setTime(time);
  return endExpiredCovers(server.services);
}

async function hasAccess(professional, patientId = patient.id) {
  return (await professional.api.get(`/patients/${patientId}`)).ok;
}

async function getAssigneeId({ id }) {
  return (await server.prisma.alert.findUnique({ where: { id } })).assigneeId;
}

describe('arranging cover', () => {
  it("gives the successor the caller's patients and no others", async () => {
    await server.createPatient(centreId);

    await postCover(absentee, successor).expect(204);

    expect((await successor.api.get('/patients')).body.items).toMatchObject([{ id: patient.id }]);
  });

  it('refuses a colleague from another centre', async () => {
    const { professional: otherCentreProfessional } = await server.createCareTeam();

    expect((await postCover(absentee, otherCentreProfessional)).body.code).toBe(
      'professional_unavailable',
    );
  });

  it.each(['2027-01-11', '2028-01-13'])('refuses the end date %s', async endDate => {
    expect((await postCover(absentee, successor, endDate)).body.code).toBe(
      'cover_end_date_invalid',
    );
  });

  it('can be done by an administrator, who sees it in the staff list', async () => {
    await administrator.api
      .post(`/staff/${absentee.id}/cover`)
      .send({ successorId: successor.id, endDate: END_DATE });

    const { items } = (await administrator.api.get('/staff')).body;
    expect(items.find(({ id }) => id === absentee.id).cover).toMatchObject({
      successor: { id: successor.id },
    });
  });
});

describe('a cover in force', () => {
  beforeEach(async () => {
    await postCover(absentee, successor).expect(204);
  });

  it('keeps the absentee in their care teams', async () => {
    expect(await hasAccess(absentee)).toBe(true);
  });

  it('is listed for both professionals', async () => {
    for (const { api } of [absentee, successor]) {
      expect((await api.get('/colleagues/cover')).body.items).toMatchObject([
        { endDate: END_DATE },
      ]);
    }
  });

  it('includes a patient whom the absentee creates afterwards', async () => {
    const { body } = await absentee.api
      .post('/patients')
      .send({ name: 'Luis Mora', recordNumber: '2', birthDate: '1950-01-01' })
      .expect(201);

    expect(await hasAccess(successor, body.patient.id)).toBe(true);
  });

  it('includes a care team that the absentee joins afterwards', async () => {
    const { id } = await server.createPatient(centreId);

    await administrator.api.put(`/centre/care-teams/${id}/${absentee.id}`).expect(204);

    expect(await hasAccess(successor, id)).toBe(true);
  });

  it("lasts through its end date in the centre's zone", async () => {
    await runCoverJob('2027-01-18T22:59:00.000Z');

    expect(await hasAccess(successor)).toBe(true);
  });

  it('ends by itself after its end date', async () => {
    server.clock.setTime(END_TIME);

    await server.runJobs();

    expect(await hasAccess(successor)).toBe(false);
  });

  it('can be ended early by the absentee', async () => {
    await absentee.api.delete('/colleagues/cover').expect(204);

    expect(await hasAccess(successor)).toBe(false);
  });

  it('can be ended early by an administrator', async () => {
    await administrator.api.delete(`/staff/${absentee.id}/cover`).expect(204);

    expect(await hasAccess(successor)).toBe(false);
  });

  it('can be extended', async () => {
    await postCover(absentee, successor, '2027-01-25').expect(204);

    await runCoverJob();

    expect(await hasAccess(successor)).toBe(true);
  });

  it('releases a successor who is replaced', async () => {
    await postCover(absentee, administrator).expect(204);

    expect([await hasAccess(successor), await hasAccess(administrator)]).toEqual([false, true]);
  });

  it("passes, with its end date, to a deactivated successor's own successor", async () => {
    await administrator.api
      .post(`/staff/${successor.id}/deactivation`)
      .send({ successorId: administrator.id });
    expect(await hasAccess(administrator)).toBe(true);

    await runCoverJob();

    expect(await hasAccess(administrator)).toBe(false);
  });
});

describe('the end of a cover', () => {
  it('keeps a link that existed before', async () => {
    const { id } = await server.createPatient(centreId, { careTeam: [absentee.id, successor.id] });
    await postCover(absentee, successor);

    await runCoverJob();

    expect(await hasAccess(successor, id)).toBe(true);
  });

  it('keeps a link that a handover made permanent', async () => {
    await server.prisma.careLink.create({
      data: { patientId: patient.id, professionalId: administrator.id, grantedAt: END_TIME },
    });
    await postCover(absentee, successor);
    await administrator.api
      .post(`/staff/${absentee.id}/handover`)
      .send({ successorId: successor.id });

    await runCoverJob();

    expect(await hasAccess(successor)).toBe(true);
  });

  it("keeps a patient's only professional", async () => {
    await postCover(absentee, successor);
    await administrator.api.post(`/staff/${absentee.id}/deactivation`).send({}).expect(204);

    await runCoverJob();

    expect(await hasAccess(successor)).toBe(true);
  });

  it('keeps a link until the last cover that includes the patient ends', async () => {
    const careTeam = [absentee.id, administrator.id];
    const { id } = await server.createPatient(centreId, { careTeam });
    await postCover(absentee, successor);
    await postCover(administrator, successor, '2027-01-19');

    await runCoverJob();
    expect(await hasAccess(successor, id)).toBe(true);
    await runCoverJob('2027-01-19T23:00:00.000Z');

    expect(await hasAccess(successor, id)).toBe(false);
  });

  it('also releases whoever covers for the successor', async () => {
    await postCover(successor, administrator, '2027-02-01');
    await postCover(absentee, successor);
    expect(await hasAccess(administrator)).toBe(true);

    await runCoverJob();

    expect(await hasAccess(administrator)).toBe(false);
  });

  it("returns the absentee's open alert, also for a patient whom both follow", async () => {
    const { id } = await server.createPatient(centreId, { careTeam: [absentee.id, successor.id] });
    const alert = await insertAlert(server.services, id, { assigneeId: absentee.id });
    await postCover(absentee, successor);
    expect(await getAssigneeId(alert)).toBe(successor.id);

    await runCoverJob();

    expect(await getAssigneeId(alert)).toBe(absentee.id);
  });

  it('gives the absentee an alert that the successor took meanwhile', async () => {
    await postCover(absentee, successor);
    const alert = await insertAlert(server.services, patient.id, { assigneeId: successor.id });

    await runCoverJob();

    expect(await getAssigneeId(alert)).toBe(absentee.id);
  });

  it('leaves the successor their own alert for a patient whom both follow', async () => {
    const { id } = await server.createPatient(centreId, { careTeam: [absentee.id, successor.id] });
    const alert = await insertAlert(server.services, id, { assigneeId: successor.id });
    await postCover(absentee, successor);

    await runCoverJob();

    expect(await getAssigneeId(alert)).toBe(successor.id);
  });

  it('is audited for each patient', async () => {
    await postCover(absentee, successor);

    await runCoverJob();

    expect(
      await server.prisma.auditEntry.findMany({ where: { centreId, action: 'endCoverLink' } }),
    ).toMatchObject([{ patientId: patient.id, subject: successor.id }]);
  });

  it("prompts the successor's open console", async () => {
    await postCover(absentee, successor);
    const prompt = waitForEvent(await successor.connectSocket(), 'access:changed');

    await runCoverJob();

    await expect(prompt).resolves.toBeUndefined();
  });
});
