import {
  createDoseConfirmation,
  DAY_MS,
  getLocalDate,
  getPostponeOption,
  isTaskAnswered,
  MAX_MESSAGES_PER_READ,
  type Task,
} from '@senda/domain';
import { createSymptomPayload } from '../../server/test/symptoms';
import { queryUnreadMessages } from '../../src/features/messages/queries';
import { queryMedications, queryUnacknowledgedChanges } from '../../src/features/schedule/queries';
import type { SimulatedPhone } from './simulatedPhone';

type PatientAction = (phone: SimulatedPhone) => Promise<unknown>;

const FEVER_CELSIUS = 38;
const MAX_MEDICATION_COUNT = 4;

async function drawDose(
  phone: SimulatedPhone,
  isEligible: (task: Task) => boolean,
): Promise<Task | undefined> {
  const nowMs = phone.getNow().getTime();
  const tasks = await phone.core.records.getStore().listRecords('task', {
    from: new Date(nowMs - 2 * DAY_MS).toISOString(),
    to: new Date(nowMs + DAY_MS).toISOString(),
  });
  return phone.random.drawItem(
    tasks.filter(task => task.kind === 'dose' && task.status !== 'cancelled' && isEligible(task)),
  );
}

async function recordTemperature(phone: SimulatedPhone): Promise<void> {
  const id = phone.random.createUuid();
  const celsius = phone.random.drawInteger(360, 384) / 10;
  const takenAt = phone.getNow().toISOString();
  const isSaved = await phone.enqueueOperation('measurement.record', {
    id,
    type: 'temperature',
    value1: celsius,
    value2: null,
    takenAt,
    source: 'manual',
  });
  if (isSaved && celsius >= FEVER_CELSIUS) {
    phone.episode.ledger.redSourceIds.push(id);
  }
}

async function reportSymptom(phone: SimulatedPhone): Promise<void> {
  const reportId = phone.random.createUuid();
  const isRedFlag = phone.random.drawBoolean(0.3);
  const payload = isRedFlag
    ? createSymptomPayload('feverWithChills', { reportId })
    : createSymptomPayload('mildRash', { reportId, displayedAction: 'selfcare' });
  if ((await phone.enqueueOperation('symptom.report', payload)) && isRedFlag) {
    phone.episode.ledger.redSourceIds.push(reportId);
  }
}

async function confirmDose(phone: SimulatedPhone): Promise<void> {
  const task = await drawDose(phone, candidate => !isTaskAnswered(candidate));
  if (task) {
    await phone.enqueueOperation(
      'dose.confirm',
      createDoseConfirmation(task, phone.getNow().toISOString()),
    );
  }
}

async function skipDose(phone: SimulatedPhone): Promise<void> {
  const task = await drawDose(phone, candidate => !isTaskAnswered(candidate));
  if (task) {
    await phone.enqueueOperation('dose.skip', { taskId: task.id, reason: 'felt_unwell', note: '' });
  }
}

async function postponeDose(phone: SimulatedPhone): Promise<void> {
  const task = await drawDose(
    phone,
    candidate => getPostponeOption(candidate, 15, phone.getNow()).isAllowed,
  );
  if (task) {
    await phone.enqueueOperation('dose.postpone', { taskId: task.id, minutes: 15 });
  }
}

async function undoDose(phone: SimulatedPhone): Promise<void> {
  const task = await drawDose(phone, isTaskAnswered);
  if (task) {
    phone.episode.ledger.undoneTaskIds.add(task.id);
    await phone.enqueueOperation('dose.undo', { taskId: task.id, takenAt: task.doneAt });
  }
}

async function addOwnDrug(phone: SimulatedPhone): Promise<void> {
  if ((await queryMedications(phone.core.records.getStore())).length >= MAX_MEDICATION_COUNT) {
    return;
  }
  await phone.enqueueOperation('medication.add', {
    medicationId: phone.random.createUuid(),
    medication: {
      drugId: null,
      name: `Supplement ${phone.random.drawInteger(1, 999)}`,
      strength: '',
      form: 'tablet',
      regimen: { type: 'daily' },
      doseTimes: ['08:00', '14:00', '20:00'].map(time => ({ time, quantity: 1 })),
      startDate: getLocalDate(phone.getNow(), 'Europe/Madrid'),
      endDate: null,
      notes: '',
    },
  });
}

async function acknowledgeChange(phone: SimulatedPhone): Promise<void> {
  const [change] = await queryUnacknowledgedChanges(phone.core.records.getStore());
  if (change) {
    await phone.enqueueOperation('medication.acknowledgeChange', { changeId: change.id });
  }
}

function sendMessage(phone: SimulatedPhone): Promise<boolean> {
  return phone.enqueueOperation('message.send', {
    messageId: phone.random.createUuid(),
    body: `From ${phone.name}`,
    attachmentIds: [],
  });
}

async function readMessages(phone: SimulatedPhone): Promise<void> {
  const messages = await queryUnreadMessages(phone.core.records.getStore());
  if (messages.length > 0) {
    await phone.enqueueOperation('message.read', {
      messageIds: messages.slice(0, MAX_MESSAGES_PER_READ).map(({ id }) => id),
    });
  }
}

export const PATIENT_ACTIONS: [weight: number, action: PatientAction][] = [
  [34, recordTemperature],
  [6, reportSymptom],
  [22, confirmDose],
  [3, skipDose],
  [6, postponeDose],
  [2, undoDose],
  [1, addOwnDrug],
  [4, acknowledgeChange],
  [16, sendMessage],
  [6, readMessages],
];
