import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createMedicationInput,
  createScheduleScenario,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';

const BRIVUDINE = createMedicationInput({
  drugId: 'brivudine',
  name: 'Brivudine',
  doseTimes: createDoseTimes(['10:00']),
});

const server = setUpTestServer();
const medicationId = randomUUID();
let scenario: ScheduleScenario;
let prescriptionId: string;

beforeEach(async () => {
  await server.prisma.patient.deleteMany();
  scenario = await createScheduleScenario(server);
  prescriptionId = (await scenario.addPrescription()).id;
  await scenario.patient.pushOperation('medication.add', { medicationId, medication: BRIVUDINE });
});

function retractMedication(id: string = medicationId) {
  return scenario.changeStatus({ id }, 'retract');
}

describe('a drug that a professional marks as entered by mistake', () => {
  beforeEach(async () => {
    scenario.setTime('01-12 10:30');
    await retractMedication().expect(200);
  });

  it('syncs to the phone with the reason and its author', async () => {
    const { records } = await scenario.patient.pullChanges();

    expect(records.medicationChange).toMatchObject([
      {
        type: 'retracted',
        reason: 'Sore hands',
        authorName: scenario.professional.name,
        after: { status: 'stopped', retractedAt: server.clock.now().toISOString() },
      },
    ]);
  });

  it('is audited', async () => {
    const where = { patientId: scenario.patient.id, action: 'retractMedication' };

    expect(await server.prisma.auditEntry.count({ where })).toBe(1);
  });

  it('annotates its red alert, which stays open', async () => {
    expect(await scenario.listAlerts()).toMatchObject([
      { status: 'open', occurrences: [{ retractedAt: server.clock.now() }] },
    ]);
  });

  it('raises no alert for a later prescription', async () => {
    await scenario.addPrescription({ startDate: '2027-01-20' });

    expect(await scenario.listAlerts()).toHaveLength(1);
  });

  it.each([
    ['01-12 09:00', 'withheld'],
    ['01-12 21:00', 'missed'],
  ])('leaves the unanswered %s dose of the other drug %s', async (time, expectedStatus) => {
    await scenario.runJobsAt('01-13 00:01');

    expect((await scenario.getTask(time)).status).toBe(expectedStatus);
  });

  it('raises a red alert when an intake of it arrives afterwards', async () => {
    await scenario.confirmDose(await scenario.getTask('01-12 10:00'));

    const redAlerts = (await scenario.listAlerts()).filter(({ level }) => level === 'red');
    expect(redAlerts.map(alert => alert.title.en)).toContain(
      'Brivudine: taken although marked as a mistake',
    );
  });

  it('is exported as entered in error', async () => {
    const { text } = await scenario.patient.api.get('/export/fhir').expect(200);

    const { resource } = JSON.parse(text).entry.find(entry => entry.resource.id === medicationId);
    expect(resource.status).toBe('entered-in-error');
  });

  it('cannot be retracted twice', async () => {
    expect((await retractMedication().expect(409)).body.code).toBe('medication_retracted');
  });

  it('refuses an edit that the patient made offline', async () => {
    const result = await scenario.patient.pushOperation('medication.update', {
      medicationId,
      medication: BRIVUDINE,
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'medication_retracted' });
  });
});

it('refuses to retract a prescription', async () => {
  expect((await retractMedication(prescriptionId).expect(409)).body.code).toBe(
    'medication_prescribed',
  );
});

it.each([
  { drugId: 'loperamide', name: 'Loperamide' },
  { startDate: '2026-01-01', endDate: '2026-01-07' },
])('refuses the patient’s edit %j of a drug with a red interaction', async changes => {
  const result = await scenario.patient.pushOperation('medication.update', {
    medicationId,
    medication: { ...BRIVUDINE, ...changes },
  });

  expect(result).toMatchObject({ status: 'rejected', code: 'red_interaction_locked' });
});
