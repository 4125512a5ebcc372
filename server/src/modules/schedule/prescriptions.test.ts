import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoseTimes,
  createMedicationInput,
  createScheduleScenario,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

function postPrescription(overrides: object) {
  return scenario.professional.api
    .post(`${scenario.path}/medications`)
    .send({ ...createMedicationInput(), ...overrides });
}

describe('prescribing', () => {
  it('delivers 21 days on and 7 off to the phone unchanged', async () => {
    const regimen = { type: 'onOff', daysOn: 21, daysOff: 7 } as const;
    await scenario.addPrescription({ regimen, doseTimes: createDoseTimes(['09:00']) });

    const { records } = await scenario.patient.pullChanges();

    expect(records.medication).toMatchObject([{ regimen }]);
    expect(records.task.filter(task => task.localDate <= '2027-02-08')).toHaveLength(21);
  });

  it('links a typed brand name to its drug', async () => {
    const medication = await scenario.addPrescription({ drugId: null, name: 'Xeloda' });

    expect(medication.drugId).toBe('capecitabine');
  });

  it('names the field of an invalid prescription and stores nothing', async () => {
    const { body } = await postPrescription({ endDate: '2027-01-01' }).expect(400);

    expect(body).toMatchObject({ code: 'validation_failed', field: 'endDate' });
    expect(await scenario.listTasks()).toEqual([]);
  });

  it('refuses a drugId that the centre does not have', async () => {
    const { body } = await postPrescription({ drugId: 'unknown-drug' }).expect(404);

    expect(body.field).toBe('drugId');
  });

  it('stores one of two identical requests, so that a retry cannot double the doses', async () => {
    const responses = await Promise.all([postPrescription({}), postPrescription({})]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
    expect(await scenario.listTasks('01-12', '01-12')).toHaveLength(2);
  });

  it('raises no alert for an amber interaction, which the prescriber has seen', async () => {
    await scenario.addPrescription();
    await scenario.addPrescription({ drugId: 'warfarin', name: 'Warfarin' });

    expect(await scenario.listAlerts()).toEqual([]);
  });

  it('raises a red alert for capecitabine within four weeks of brivudine', async () => {
    await scenario.addPrescription({
      drugId: 'brivudine',
      name: 'Brivudine',
      startDate: '2026-12-20',
      endDate: '2026-12-26',
    });
    await scenario.addPrescription();

    expect(await scenario.listAlerts()).toMatchObject([{ level: 'red' }]);
  });
});

describe('changing a prescription', () => {
  it('sends a hold to the phone as cancelled tasks and an unacknowledged change', async () => {
    const medication = await scenario.addPrescription();
    const { cursor } = await scenario.patient.pullChanges();

    await scenario.changeStatus(medication, 'hold').expect(200);

    const { records } = await scenario.patient.pullChanges(cursor);
    expect(records.task.filter(task => task.cancelReason === 'held')).toHaveLength(122);
    expect(records.medicationChange).toMatchObject([
      { type: 'held', reason: 'Sore hands', acknowledgedAt: null },
    ]);
  });

  it('resumes with the next dose', async () => {
    const medication = await scenario.addPrescription();
    await scenario.changeStatus(medication, 'hold');
    scenario.setTime('01-14 12:00');

    await scenario.changeStatus(medication, 'resume').expect(200);

    expect(await scenario.listTasks('01-14', '01-14')).toMatchObject([
      { status: 'cancelled' },
      { status: 'pending' },
    ]);
  });

  it('resumes at a lower dose as one change', async () => {
    const { id } = await scenario.addPrescription();
    const { revision } = (await scenario.changeStatus({ id }, 'hold')).body;

    await scenario.professional.api
      .put(`${scenario.path}/medications/${id}`)
      .send({
        medication: createMedicationInput({ doseTimes: createDoseTimes(['09:00', '21:00'], 2) }),
        reason: 'Lower dose',
        expectedRevision: revision,
        endsHold: true,
      })
      .expect(200);

    const { body } = await scenario.professional.api.get(`${scenario.path}/medication-changes`);
    expect(body.items.map(change => change.type).sort()).toEqual(['held', 'resumed']);
    expect(await scenario.getTask('01-12 21:00')).toMatchObject({
      status: 'pending',
      dose: { quantity: 2 },
    });
  });

  it('compares a resumption with the dose from before the hold', async () => {
    const medication = await scenario.addPrescription();
    const { body: heldMedication } = await scenario.changeStatus(medication, 'hold');
    const doseTimes = createDoseTimes(['09:00'], 2);
    await scenario.changePrescription(heldMedication, { doseTimes }).expect(200);
    const { cursor } = await scenario.patient.pullChanges();

    await scenario.changeStatus(medication, 'resume').expect(200);

    expect((await scenario.patient.pullChanges(cursor)).records.medicationChange).toMatchObject([
      { type: 'resumed', before: { doseTimes: medication.doseTimes }, after: { doseTimes } },
    ]);
  });

  it('refuses to resume a stopped prescription', async () => {
    const medication = await scenario.addPrescription();
    await scenario.changeStatus(medication, 'stop').expect(200);

    const { body } = await scenario.changeStatus(medication, 'resume').expect(409);

    expect(body.code).toBe('medication_outdated');
  });

  it('keeps the task id when the time and the amount change', async () => {
    const medication = await scenario.addPrescription();
    const { id } = await scenario.getTask('01-12 09:00');

    await scenario
      .changePrescription(medication, { doseTimes: createDoseTimes(['11:00', '21:00'], 2) })
      .expect(200);

    expect(await scenario.getTask('01-12 11:00')).toMatchObject({ id, dose: { quantity: 2 } });
  });

  it('refuses a change that is based on an outdated revision', async () => {
    const medication = await scenario.addPrescription();
    await scenario.changePrescription(medication, { notes: 'With food' }).expect(200);

    const { body } = await scenario
      .changePrescription(medication, { notes: 'Fasting' })
      .expect(409);

    expect(body.code).toBe('medication_outdated');
  });

  it('refuses to turn a prescription into another drug', async () => {
    const medication = await scenario.addPrescription();

    const { body } = await scenario
      .changePrescription(medication, { drugId: 'warfarin' })
      .expect(400);

    expect(body).toMatchObject({ code: 'drug_not_changeable', field: 'medication.drugId' });
  });

  it('refuses to hold a drug that the patient added', async () => {
    const id = randomUUID();
    await scenario.patient.pushOperation('medication.add', {
      medicationId: id,
      medication: createMedicationInput(),
    });

    const { body } = await scenario.changeStatus({ id }, 'hold').expect(409);

    expect(body.code).toBe('medication_not_prescribed');
  });

  it('records when the patient acknowledged the change', async () => {
    await scenario.changeStatus(await scenario.addPrescription(), 'hold');
    const [change] = (await scenario.patient.pullChanges()).records.medicationChange;

    await scenario.patient.pushOperation('medication.acknowledgeChange', { changeId: change.id });

    const { body } = await scenario.professional.api.get(`${scenario.path}/medication-changes`);
    expect(body.items).toMatchObject([{ acknowledgedAt: START_TIME }]);
  });
});
