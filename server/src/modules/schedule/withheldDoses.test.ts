import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMedicationInput,
  createScheduleScenario,
  parseMadridTime,
  type ScheduleScenario,
} from '../../../test/schedule';
import { createSymptomPayload } from '../../../test/symptoms';
import { setUpTestServer } from '../../../test/testServer';

const PERIOD = { fromDate: '2027-01-12', toDate: '2027-01-13' };

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  await server.prisma.patient.deleteMany();
  scenario = await createScheduleScenario(server);
  await scenario.addPrescription();
});

function reportPainfulHands(time: string) {
  const occurredAt = parseMadridTime(time).toISOString();
  return scenario.patient.pushOperation(
    'symptom.report',
    createSymptomPayload('painfulHands'),
    occurredAt,
  );
}

async function skipMorningDose() {
  const { id: taskId } = await scenario.getTask('01-12 09:00');
  await scenario.patient.pushOperation('dose.skip', { taskId, reason: 'side_effects', note: '' });
}

async function listFirstDayStatuses() {
  return (await scenario.listTasks('01-12', '01-12')).map(task => task.status);
}

async function getRecord(resource: string, query: object = {}) {
  return (
    await scenario.professional.api.get(`${scenario.path}/${resource}`).query(query).expect(200)
  ).body;
}

describe('doses that pass unanswered under a stop rule', () => {
  beforeEach(async () => {
    await reportPainfulHands('01-12 08:00');
    await scenario.runJobsAt('01-13 00:01');
  });

  it('are stored as withheld', async () => {
    expect(await listFirstDayStatuses()).toEqual(['withheld', 'withheld']);
  });

  it('raise no adherence alert', async () => {
    expect(await scenario.listAlerts()).toMatchObject([{ sourceType: 'symptom' }]);
  });

  it('are left out of the console’s adherence', async () => {
    const { items } = await getRecord('medications');

    expect(items[0].adherence.dueCount).toBe(0);
  });

  it('are named in the timeline', async () => {
    const { items } = await getRecord('timeline', { category: 'dose' });

    expect(items[0].title.en).toBe('Capecitabine: dose withheld on advice');
  });

  it('have their own mark in the overview', async () => {
    const { medications } = await getRecord('overview', PERIOD);

    expect(medications[0].rows[0].cells[0].status).toBe('withheld');
  });

  it.each([
    ['summary', PERIOD],
    ['fhir', {}],
  ])('are named in the %s export', async (format, query) => {
    const { text } = await scenario.patient.api.get(`/export/${format}`).query(query).expect(200);

    expect(text).toContain('dose withheld on advice');
  });

  it('accept an intake that is recorded afterwards', async () => {
    await scenario.confirmDose(await scenario.getTask('01-12 09:00'));

    expect(await listFirstDayStatuses()).toEqual(['done', 'withheld']);
  });

  it.each([
    ['01-12 12:00', []],
    ['01-12 12:01', ['Capecitabine: withheld dose taken late']],
  ])('for an intake of the 09:00 dose at %s, raise %j', async (time, expectedTitles) => {
    await scenario.confirmDose(
      await scenario.getTask('01-12 09:00'),
      parseMadridTime(time).toISOString(),
    );

    const alerts = (await scenario.listAlerts()).filter(alert => alert.sourceType === 'medication');
    expect(alerts.map(alert => alert.title.en)).toEqual(expectedTitles);
  });
});

describe('a skipped dose', () => {
  beforeEach(() => scenario.setTime('01-12 09:10'));

  it('is withheld when the stop rule came first', async () => {
    await reportPainfulHands('01-12 09:00');

    await skipMorningDose();

    expect(await listFirstDayStatuses()).toEqual(['withheld', 'pending']);
  });

  it('is withheld when the symptom is reported right after the skip', async () => {
    await skipMorningDose();

    await reportPainfulHands('01-12 09:10');

    expect(await listFirstDayStatuses()).toEqual(['withheld', 'pending']);
  });
});

describe('a stop rule that began offline', () => {
  beforeEach(() => scenario.runJobsAt('01-13 00:01'));

  it('corrects the doses that were stored as missed since the report', async () => {
    await reportPainfulHands('01-12 15:00');

    expect(await listFirstDayStatuses()).toEqual(['missed', 'withheld']);
  });

  it('corrects the doses that were stored as missed since a red interaction', async () => {
    const medication = createMedicationInput({
      drugId: 'brivudine',
      name: 'Brivudine',
      startDate: '2027-01-13',
    });

    await scenario.patient.pushOperation(
      'medication.add',
      { medicationId: randomUUID(), medication },
      parseMadridTime('01-12 15:00').toISOString(),
    );

    expect(await listFirstDayStatuses()).toEqual(['missed', 'withheld']);
  });

  it('annotates the adherence alert', async () => {
    await reportPainfulHands('01-12 15:00');

    const alert = (await scenario.listAlerts()).find(
      ({ sourceType }) => sourceType === 'adherence',
    );
    expect(alert.occurrences).toMatchObject([{ retractedAt: server.clock.now() }]);
  });
});
