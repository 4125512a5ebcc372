import { randomUUID } from 'node:crypto';
import {
  createDoseConfirmation,
  DAY_MS,
  MINUTE_MS,
  type MeasurementType,
  type Operation,
  type Task,
} from '@senda/domain';
import { toTask } from '../../src/modules/schedule/records';
import { applyOperations, createOperation } from './operations';
import type { DemoAction, DemoContext, Scenario } from './scenario';
import { assignRoutine, bookAppointment, prescribeMedication } from './teamActions';

const VISIT_INTERVAL_DAYS = 28;
const VISIT_COUNT = 4;

/** A repeatable variation in [-1, 1], so that every seed of one day draws the same charts. */
function getVariation(task: Task): number {
  const day = Date.parse(task.dueAt) / DAY_MS;
  return 0.6 * Math.sin(day * 1.7) + 0.4 * Math.sin(day * 0.31);
}

function createReading(task: Task, scenario: Scenario, takenAt: string): Operation {
  const variation = getVariation(task);
  const valuesByType: Record<MeasurementType, [number, number | null]> = {
    temperature: [Math.round(366 + 4 * variation) / 10, null],
    weight: [Math.round(10 * scenario.weightKg + 7 * variation) / 10, null],
    systolic_diastolic: [Math.round(132 + 10 * variation), Math.round(82 + 5 * variation)],
    heart_rate: [Math.round(74 + 8 * variation), null],
    pain: [Math.round(2 + 2 * variation), null],
    general_condition: [Math.round(3.8 - variation), null],
  };
  const type = task.refId as MeasurementType;
  const [value1, value2] = valuesByType[type];
  const isFromMonitor =
    scenario.patient.cardiacGroup && ['systolic_diastolic', 'heart_rate'].includes(type);
  return createOperation(
    'measurement.record',
    {
      id: randomUUID(),
      type,
      value1,
      value2,
      takenAt,
      source: isFromMonitor ? 'device' : 'manual',
    },
    takenAt,
  );
}

export function createCheckIn(variation: number, completedAt: string): Operation {
  const answers = Object.entries({
    warning_signs: 'no',
    nausea: variation > 0 ? 'mild' : 'none',
    extra_stools: 0,
    mouth: 'none',
    hands_and_feet: variation > 0.5 ? 'mild' : 'none',
    tiredness: Math.round(1 + variation),
    pain: Math.round(1 + variation),
  }).map(([itemId, value]) => ({ itemId, value }));
  return createOperation(
    'questionnaire.submit',
    { id: randomUUID(), questionnaireKey: 'weekly-check-in', questionnaireVersion: 1, answers },
    completedAt,
  );
}

function getCompletionTime(task: Task): Date {
  return new Date(Date.parse(task.dueAt) + Math.round(10 + 9 * getVariation(task)) * MINUTE_MS);
}

function isForgotten(task: Task, { missedDoseInterval }: Scenario): boolean {
  const dayNumber = Date.parse(task.localDate) / DAY_MS;
  return (
    task.doseIndex === 0 && missedDoseInterval !== undefined && dayNumber % missedDoseInterval === 0
  );
}

function createCompletion(task: Task, scenario: Scenario): Operation {
  const time = getCompletionTime(task).toISOString();
  switch (task.kind) {
    case 'dose':
      return createOperation('dose.confirm', createDoseConfirmation(task, time), time);
    case 'measure':
      return createReading(task, scenario, time);
    case 'questionnaire':
      return createCheckIn(getVariation(task), time);
    case 'appointment':
    case 'checkup':
      return createOperation(
        'appointment.setAttended',
        { taskId: task.id, isAttended: true },
        time,
      );
  }
}

/** Lists what the team sets up on the day of enrolment. */
export function listEnrolmentActions({ prescriptions, patient }: Scenario): DemoAction[] {
  const assignMeasurement = (
    refId: MeasurementType,
    intervalDays: number,
    time: string,
  ): DemoAction =>
    assignRoutine({
      kind: 'measure',
      refId,
      recurrence: { type: 'interval', intervalDays },
      timesOfDay: [time],
    });
  const cardiacIntervalDays = patient.cardiacGroup ? 2 : 10;
  const visitDays = Array.from(
    { length: VISIT_COUNT },
    (_, index) => (index + 1) * VISIT_INTERVAL_DAYS,
  );
  return [
    ...prescriptions.map(prescribeMedication),
    assignMeasurement('temperature', 2, '20:00'),
    assignMeasurement('weight', 6, '08:30'),
    assignMeasurement('systolic_diastolic', cardiacIntervalDays, '10:00'),
    assignMeasurement('heart_rate', cardiacIntervalDays, '10:00'),
    assignRoutine({
      kind: 'questionnaire',
      refId: 'weekly-check-in',
      recurrence: { type: 'interval', intervalDays: 7 },
      timesOfDay: ['18:00'],
    }),
    ...visitDays.flatMap(day => [
      bookAppointment(
        {
          kind: 'checkup',
          title: 'Blood test',
          localTime: '08:15',
          location: 'Day hospital, floor 2',
        },
        day - 2,
      ),
      bookAppointment(
        {
          kind: 'appointment',
          title: 'Oncology visit',
          localTime: '11:30',
          location: 'Outpatients, room 14',
        },
        day,
      ),
    ]),
  ];
}

/** Completes the tasks that were due before `syncTime`, as the patient would have. */
export async function completeDueTasks(
  context: DemoContext,
  scenario: Scenario,
  syncTime: Date,
): Promise<void> {
  const { prisma } = context.services;
  const patientId = context.patient.id;
  const rows = await prisma.task.findMany({
    where: { patientId, status: 'pending', dueAt: { lt: syncTime } },
    orderBy: { dueAt: 'asc' },
  });
  const tasks = rows
    .map(toTask)
    .filter(task => getCompletionTime(task) <= syncTime && !isForgotten(task, scenario));
  await applyOperations(
    context,
    tasks
      .map(task => createCompletion(task, scenario))
      .sort((first, second) => first.type.localeCompare(second.type)),
  );
  await prisma.patient.update({ where: { id: patientId }, data: { lastSyncAt: syncTime } });
}
