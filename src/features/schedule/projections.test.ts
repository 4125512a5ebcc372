import { createDoseConfirmation } from '@senda/domain';
import {
  createChangeRecords,
  createMedicationInput,
  findTask,
  parseMadridTime,
  setTreatmentStatus,
  setUpSchedule,
  startTreatment,
} from '../../../test/schedule';
import { queryDoseTasks } from './queries';

const treatment = startTreatment();
const morningDose = findTask(treatment, '01-12 09:00');

describe('scheduleProjections', () => {
  it('lets a drug that was added offline be confirmed and stopped offline', async () => {
    const { runtime, server } = await setUpSchedule({ time: '01-12 12:00' });
    const medicationId = crypto.randomUUID();
    const listDoses = () =>
      queryDoseTasks(runtime.records.getStore(), medicationId, '2027-01-12', '2027-01-12');
    server.dropRequests();

    await runtime.enqueueOperation('medication.add', {
      medicationId,
      medication: createMedicationInput(),
    });
    const [dose] = await listDoses();
    await runtime.enqueueOperation('dose.confirm', createDoseConfirmation(dose, dose.dueAt));
    await runtime.enqueueOperation('medication.stop', { medicationId });

    expect(await listDoses()).toMatchObject([{ status: 'done' }, { status: 'cancelled' }]);
  });

  it('keeps a queued confirmation when a hold arrives before it is accepted', async () => {
    const { runtime, server } = await setUpSchedule({ time: '01-12 09:00' });
    server.failOperations('dose.confirm');
    await runtime.enqueueOperation(
      'dose.confirm',
      createDoseConfirmation(morningDose, morningDose.dueAt),
    );

    server.addRecords(
      createChangeRecords(
        'held',
        treatment,
        setTreatmentStatus(treatment, 'held', parseMadridTime('01-12 08:50')),
      ),
    );
    await runtime.sync.syncNow();

    expect(await runtime.records.getStore().getRecord('task', morningDose.id)).toMatchObject({
      status: 'done',
      cancelReason: 'held',
    });
  });
});
