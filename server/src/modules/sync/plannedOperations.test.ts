import { randomUUID } from 'node:crypto';
import { createDoseConfirmation } from '@senda/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCheckIn } from '../../../dev/demo/routine';
import { createTemperaturePayload } from '../../../test/payloads';
import { createScheduleScenario } from '../../../test/schedule';
import { createSymptomPayload } from '../../../test/symptoms';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';
import { loadActor } from '../../access/actor';
import { planDoseConfirmations } from '../schedule/doseConfirmations';
import { planReport } from '../symptoms/reporting';
import { commitIfUnchanged, createUnlockedReader } from './optimisticWrite';

const server = setUpTestServer();
let scenario;
let patient;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
  ({ patient } = scenario);
});

afterEach(() => vi.restoreAllMocks());

function recordFever() {
  return patient.pushOperation(
    'measurement.record',
    createTemperaturePayload(38.4, server.clock.now()),
  );
}

function reportRash() {
  return patient.pushOperation('symptom.report', createSymptomPayload('gradeTwoRash'));
}

function sendMessage() {
  const draft = { messageId: randomUUID(), body: 'Hello', attachmentIds: [] };
  return patient.pushOperation('message.send', draft);
}

describe('without a transaction', () => {
  function disableTransactions() {
    vi.spyOn(server.prisma, '$transaction').mockRejectedValue(new Error('Unexpected transaction'));
  }

  it('raises the red alert of a fever', async () => {
    disableTransactions();

    await recordFever();

    expect(await scenario.listAlerts()).toMatchObject([
      { level: 'red', dueAt: new Date('2027-01-12T07:30:00Z'), occurrences: [{ level: 'red' }] },
    ]);
  });

  it('notifies the care team of a fever', async () => {
    const event = waitForEvent(await scenario.professional.connectSocket(), 'alert:new');
    disableTransactions();

    await recordFever();

    const [alert] = await scenario.listAlerts();
    expect(await event).toEqual({ alertId: alert.id, patientId: patient.id, level: 'red' });
  });

  it("sends an alert's receipt after the cursor of the last pull", async () => {
    const { cursor } = await patient.pullChanges();
    disableTransactions();

    await recordFever();

    expect((await patient.pullChanges(cursor)).records.alertReceipt).toHaveLength(1);
  });

  it('joins a repeated symptom to its open amber alert', async () => {
    disableTransactions();

    await reportRash();
    await reportRash();

    expect((await scenario.listAlerts()).map(alert => alert.occurrences.length)).toEqual([2]);
  });

  it('confirms a dose', async () => {
    await scenario.addPrescription();
    const task = await scenario.getTask('01-12 09:00');
    disableTransactions();

    await scenario.confirmDose(task);

    expect(await scenario.getTask('01-12 09:00')).toMatchObject({ status: 'done' });
  });

  it('raises the alert of a held dose that was taken', async () => {
    const medication = await scenario.addPrescription();
    const task = await scenario.getTask('01-12 09:00');
    await scenario.changeStatus(medication, 'hold');
    disableTransactions();

    await scenario.confirmDose(task);

    expect(await scenario.listAlerts()).toMatchObject([
      { title: { en: 'Capecitabine: held dose taken' } },
    ]);
  });

  it('raises the alert of a missed dose that a paused patient makes up', async () => {
    await scenario.addPrescription();
    const task = await scenario.getTask('01-12 09:00');
    scenario.setTime('01-12 15:00');
    await scenario.professional.api
      .put(`${scenario.path}/status`)
      .send({ status: 'paused' })
      .expect(200);
    disableTransactions();

    await scenario.confirmDose(task, server.clock.now().toISOString());

    expect(await scenario.listAlerts()).toMatchObject([
      { cause: expect.stringContaining('paused_dose_taken') },
    ]);
  });

  it('raises no alert for the late dose of an active patient', async () => {
    await scenario.addPrescription();
    const task = await scenario.getTask('01-12 09:00');
    scenario.setTime('01-12 15:00');
    disableTransactions();

    const result = await scenario.confirmDose(task, server.clock.now().toISOString());

    expect(result.status).toBe('applied');
    expect(await scenario.listAlerts()).toEqual([]);
  });

  it('stores a questionnaire response', async () => {
    disableTransactions();

    await patient.pushOperations([createCheckIn(0, START_TIME)]);

    expect((await patient.pullChanges()).records.questionnaireResponse).toMatchObject([
      { questionnaireKey: 'weekly-check-in', receivedAt: START_TIME },
    ]);
  });

  it('notifies the care team of a message', async () => {
    const event = waitForEvent(await scenario.professional.connectSocket(), 'message:new');
    disableTransactions();

    await sendMessage();

    expect(await event).toMatchObject({ patientId: patient.id });
  });
});

describe('a plan that another write has made outdated', () => {
  /** Returns a function that tries to commit the plan. */
  async function preparePlan(createPlan, operation) {
    const actor = await loadActor(server.services, patient.sessionId);
    const plan = await createPlan(createUnlockedReader(server.services, actor));
    return () => commitIfUnchanged(server.services, actor, [operation.id], plan);
  }

  it('does not confirm a dose that was held meanwhile', async () => {
    const medication = await scenario.addPrescription();
    const confirmation = createDoseConfirmation(await scenario.getTask('01-12 09:00'), START_TIME);
    const operation = server.createOperation('dose.confirm', confirmation);
    const commitPlan = await preparePlan(
      reader => planDoseConfirmations(reader, [operation]),
      operation,
    );
    await scenario.changeStatus(medication, 'hold');

    await commitPlan();

    expect(await scenario.getTask('01-12 09:00')).toMatchObject({ status: 'cancelled' });
  });

  it('does not join an alert that was closed meanwhile', async () => {
    await reportRash();
    const [alert] = await scenario.listAlerts();
    const operation = server.createOperation(
      'symptom.report',
      createSymptomPayload('gradeTwoRash'),
    );
    const commitPlan = await preparePlan(reader => planReport(reader, operation), operation);
    await scenario.professional.api
      .post(`${scenario.path}/alerts/${alert.id}/close`)
      .send({ outcome: 'advice_given', note: 'Called the patient', occurrenceCount: 1 })
      .expect(200);

    await commitPlan();

    expect(await scenario.listAlerts()).toMatchObject([{ occurrences: [{ alertId: alert.id }] }]);
  });
});

describe('simultaneous writes', () => {
  it('raise one amber alert for 8 reports of a symptom', async () => {
    await Promise.all(Array.from({ length: 8 }, reportRash));

    expect((await scenario.listAlerts()).map(alert => alert.occurrences.length)).toEqual([8]);
  });

  it('number 8 messages without a gap', async () => {
    await Promise.all(Array.from({ length: 8 }, sendMessage));

    const { message: messages } = (await patient.pullChanges()).records;
    expect(messages.map(message => message.sequence).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});
