import { describe, expect, it } from 'vitest';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();

/** The professional reads the patient on 12 January and edits them at 00:30 on the 13th, Madrid time. */
async function createLog() {
  const { centreId, professional, patient } = await server.createCareTeam();
  const administrator = await server.createProfessional(centreId, {
    name: 'Ana Gil',
    isAdministrator: true,
  });
  await professional.api.get(`/patients/${patient.id}`);
  server.clock.setTime('2027-01-12T23:30:00.000Z', { isFrozen: true });
  await professional.api.patch(`/patients/${patient.id}`).send({ diagnosis: 'Colon cancer' });
  const fetchPage = async (query = {}) =>
    (await administrator.api.get('/audit-entries').query(query).expect(200)).body;
  return { professional, patient, administrator, fetchPage };
}

describe('the audit log', () => {
  it('says who opened which record, and when', async () => {
    const { fetchPage } = await createLog();

    expect((await fetchPage()).items.at(-1)).toMatchObject({
      action: 'getPatient',
      createdAt: START_TIME,
      professional: { name: 'Marta Vidal' },
      patient: { name: 'Carmen Ortega', recordNumber: '104821' },
    });
  });

  it('names the colleague whom an action addressed', async () => {
    const { administrator, patient, fetchPage } = await createLog();

    await administrator.api.put(`/centre/care-teams/${patient.id}/${administrator.id}`);

    expect((await fetchPage({ kind: 'write' })).items[0]).toMatchObject({
      action: 'grantCareLinkAsAdministrator',
      subject: 'Ana Gil',
    });
  });

  it.each([
    [{ kind: 'write' }, ['updatePatient']],
    [{ kind: 'read' }, ['listAuditEntries', 'getPatient']],
    [{ q: 'ortega' }, ['updatePatient', 'getPatient']],
    [{ q: '%' }, []],
    [{ toDate: '2027-01-12' }, ['getPatient']],
    [{ fromDate: '2027-01-13' }, ['listAuditEntries', 'updatePatient']],
  ])('filtered by %j lists %j', async (query, expectedActions) => {
    const { fetchPage } = await createLog();

    expect((await fetchPage(query)).items).toMatchObject(
      expectedActions.map(action => ({ action })),
    );
  });

  it('filters by professional', async () => {
    const { administrator, fetchPage } = await createLog();

    expect((await fetchPage({ professionalId: administrator.id })).items).toMatchObject([
      { action: 'listAuditEntries' },
    ]);
  });

  it('repeats no entry on the next page while the log grows', async () => {
    const { fetchPage } = await createLog();
    const firstPage = await fetchPage({ limit: 2 });

    const secondPage = await fetchPage({ limit: 2, beforeId: firstPage.items.at(-1).id });

    expect(secondPage).toMatchObject({ items: [{ action: 'getPatient' }], hasMore: false });
  });

  it("holds nothing of another centre's", async () => {
    const { professional: otherCentreProfessional } = await createLog();
    const { fetchPage } = await createLog();

    expect((await fetchPage({ professionalId: otherCentreProfessional.id })).items).toEqual([]);
  });

  it('is refused to a professional who is not an administrator', async () => {
    const { professional } = await createLog();

    expect((await professional.api.get('/audit-entries')).status).toBe(403);
  });

  it.each([
    "UPDATE audit_entries SET action = 'other'",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ])('refuses %s', async statement => {
    await createLog();

    await expect(server.services.pool.query(statement)).rejects.toThrow('append-only');
  });
});
