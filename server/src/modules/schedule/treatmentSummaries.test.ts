import { randomUUID } from 'node:crypto';
import { calculateAdherence, EMPTY_DRUG_CATALOG } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMedicationInput,
  createScheduleScenario,
  type ScheduleScenario,
} from '../../../test/schedule';
import { setUpTestServer } from '../../../test/testServer';
import { listTreatmentSummaries } from './treatmentSummaries';

const server = setUpTestServer();
let scenario: ScheduleScenario;

beforeEach(async () => {
  scenario = await createScheduleScenario(server);
});

async function getSummary() {
  const { id } = scenario.patient;
  const summaries = await listTreatmentSummaries(
    server.prisma,
    [{ id, timeZone: 'Europe/Madrid' }],
    server.clock.now(),
    EMPTY_DRUG_CATALOG,
  );
  return summaries.get(id);
}

describe('listTreatmentSummaries', () => {
  it('agrees with the domain on taken, skipped, missed, held, open and old doses', async () => {
    const medication = await scenario.addPrescription();
    scenario.setTime('02-10 22:00');
    await scenario.confirmDose(await scenario.getTask('02-10 09:00'));
    const { id: taskId } = await scenario.getTask('02-10 21:00');
    await scenario.patient.pushOperation('dose.skip', { taskId, reason: 'forgot', note: '' });
    await scenario.changeStatus(medication, 'hold');
    scenario.setTime('02-13 08:00');
    await scenario.confirmDose(await scenario.getTask('02-11 09:00'));
    await scenario.changeStatus(medication, 'resume');
    scenario.setTime('02-13 10:00');

    const { adherence } = await getSummary();

    expect(adherence).toEqual({ takenCount: 1, dueCount: 54, percent: 2 });
    expect(adherence).toEqual(
      calculateAdherence(await scenario.listTasks('01-15', '02-13'), server.clock.now()),
    );
  });

  it('leaves out the patient’s own drugs', async () => {
    await scenario.patient.pushOperation('medication.add', {
      medicationId: randomUUID(),
      medication: createMedicationInput(),
    });
    scenario.setTime('01-14 08:00');

    expect(await getSummary()).toMatchObject({ treatments: [], adherence: { percent: null } });
  });

  it('gives the cycle day and flags a prescription that ends within a week', async () => {
    await scenario.addPrescription({
      regimen: { type: 'onOff', daysOn: 14, daysOff: 7 },
      endDate: '2027-02-01',
    });
    scenario.setTime('01-26 08:00');

    expect((await getSummary()).treatments).toMatchObject([
      { cycle: { cycleNumber: 1, dayNumber: 15, isRestDay: true }, isEndingSoon: true },
    ]);
  });

  it('counts the changes that the patient has not acknowledged', async () => {
    await scenario.changeStatus(await scenario.addPrescription(), 'stop');

    expect((await getSummary()).unseenChangeCount).toBe(1);
  });
});
