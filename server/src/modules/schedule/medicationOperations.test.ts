import { randomUUID } from 'node:crypto';
import { createInitialDoseTasks, createMedication, type MedicationInput } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMedicationInput,
  createScheduleScenario,
  parseMadridTime,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

async function addOwnDrug(overrides?: Partial<MedicationInput>) {
  const medicationId = randomUUID();
  await scenario.patient.pushOperation(
    'medication.add',
    { medicationId, medication: createMedicationInput(overrides) },
    START_TIME,
  );
  return medicationId;
}

describe('a patient’s own drug', () => {
  it('gets the tasks that the phone derived offline, even when it arrives days later', async () => {
    scenario.setTime('01-15 12:00');

    const id = await addOwnDrug();

    const addedAt = new Date(START_TIME);
    const medication = createMedication(
      { id, origin: 'patient', prescriberName: null },
      createMedicationInput(),
      addedAt,
    );
    const phoneTasks = createInitialDoseTasks(
      medication,
      { timeZone: 'Europe/Madrid', status: 'active' },
      addedAt,
    );
    expect(await scenario.listTasks()).toEqual(phoneTasks);
  });

  it('is saved with an amber alert when it interacts', async () => {
    await scenario.addPrescription();

    const sourceId = await addOwnDrug({ drugId: 'warfarin', name: 'Warfarin' });

    expect(await scenario.listAlerts()).toMatchObject([{ level: 'amber', sourceId }]);
  });

  it('is checked again when it is edited into another drug', async () => {
    await scenario.addPrescription();
    const medicationId = await addOwnDrug({ drugId: 'loperamide', name: 'Loperamide' });

    await scenario.patient.pushOperation('medication.update', {
      medicationId,
      medication: createMedicationInput({ drugId: null, name: 'brivudina' }),
    });

    expect(await scenario.listAlerts()).toMatchObject([{ level: 'red' }]);
  });

  it('has no missed doses after a stop that was made offline', async () => {
    const medicationId = await addOwnDrug();
    await scenario.runJobsAt('01-13 13:00');

    await scenario.patient.pushOperation(
      'medication.stop',
      { medicationId },
      parseMadridTime('01-12 13:00').toISOString(),
    );

    const tasks = await scenario.listTasks('01-12', '01-13');
    expect(tasks.map(task => task.status)).toEqual([
      'missed',
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
  });
});

describe('a prescription', () => {
  it.each(['medication.update', 'medication.stop'] as const)(
    'refuses the patient’s %s',
    async type => {
      const { id: medicationId } = await scenario.addPrescription();

      const result = await scenario.patient.pushOperation(type, {
        medicationId,
        medication: createMedicationInput(),
      });

      expect(result).toMatchObject({ status: 'rejected', code: 'prescription_locked' });
    },
  );

  it('cannot be overwritten by a medication.add with its id', async () => {
    const { id: medicationId } = await scenario.addPrescription();

    const result = await scenario.patient.pushOperation('medication.add', {
      medicationId,
      medication: createMedicationInput(),
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'duplicate_id' });
  });
});
