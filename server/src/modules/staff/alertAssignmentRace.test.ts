import { expect, it } from 'vitest';
import { insertAlert } from '../../../test/alertRows';
import { setUpTestServer } from '../../../test/testServer';
import { deleteCareLinks, lockStaffing } from './staffing';

const POLL_OPTIONS = { timeout: 15_000 };

const server = setUpTestServer();

async function hasLockWaiter() {
  const { rowCount } = await server.services.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
  );
  return rowCount > 0;
}

it('refuses to assign an alert to a professional who is being removed', async () => {
  const { centreId, professional, patient } = await server.createCareTeam();
  const alert = await insertAlert(server.services, patient.id, { level: 'red' });
  let response;

  await server.prisma.$transaction(async transaction => {
    await lockStaffing(transaction, centreId);
    await deleteCareLinks(transaction, { professionalId: professional.id }, server.clock.now());
    void professional.api
      .put(`/patients/${patient.id}/alerts/${alert.id}/assignee`)
      .send({ assigneeId: professional.id })
      .then(result => (response = result));
    await expect.poll(() => response ?? hasLockWaiter(), POLL_OPTIONS).toBeTruthy();
  });

  await expect.poll(() => response, POLL_OPTIONS).toBeDefined();
  expect(response.body.code).toBe('assignee_not_in_care_team');
});
