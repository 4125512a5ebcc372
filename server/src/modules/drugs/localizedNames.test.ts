import { beforeEach, describe, expect, it } from 'vitest';
import { createScheduleScenario, type ScheduleScenario } from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

describe('a drug that was prescribed in English has its Spanish name', () => {
  let scenario: ScheduleScenario;

  beforeEach(async () => {
    scenario = await createScheduleScenario(server);
    await scenario.addPrescription({ drugId: 'capecitabine', name: 'Capecitabine' });
    await scenario.runJobsAt('01-13 08:00');
  });

  it('in an alert', async () => {
    expect(await scenario.listAlerts()).toMatchObject([
      { detail: { es: expect.stringContaining('Capecitabina') } },
    ]);
  });

  it('in the timeline', async () => {
    const { body } = await scenario.professional.api
      .get(`${scenario.path}/timeline`)
      .query({ category: 'dose' });

    expect(body.items[0].title.es).toContain('Capecitabina');
  });

  it('throughout the Spanish summary', async () => {
    const { body } = await scenario.patient.api
      .get('/export/summary')
      .query({ fromDate: '2027-01-01', toDate: '2027-01-13', language: 'es' });

    expect(new Set(body.html.match(/Capecitabin./g))).toEqual(new Set(['Capecitabina']));
  });
});
