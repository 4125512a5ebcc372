import type { ServerModule } from '../serverModule';
import { handleEach } from '../sync/operationHandler';
import { cancelOwnAppointment, saveOwnAppointment, storeAttendance } from './appointments';
import { planDoseConfirmations, storeDoseConfirmations } from './doseConfirmations';
import {
  storeAsNeededIntake,
  storeDosePostponement,
  storeDoseSkip,
  storeDoseUndo,
} from './doseOperations';
import { scheduleJobs } from './jobs';
import {
  acknowledgeChange,
  addOwnMedication,
  stopOwnMedication,
  updateOwnMedication,
} from './medicationOperations';
import { medicationRoutes } from './medicationRoutes';
import { storeTimeZone } from './patientSchedule';
import { loadMedicationChanges, loadMedications, loadTasks } from './queries';
import { taskRoutes } from './taskRoutes';

export const scheduleModule: ServerModule = {
  routes: [...medicationRoutes, ...taskRoutes],
  operationHandlers: {
    'dose.confirm': storeDoseConfirmations,
    'dose.skip': handleEach(storeDoseSkip),
    'dose.postpone': handleEach(storeDosePostponement),
    'dose.undo': handleEach(storeDoseUndo),
    'dose.logAsNeeded': handleEach(storeAsNeededIntake),
    'medication.add': handleEach(addOwnMedication),
    'medication.update': handleEach(updateOwnMedication),
    'medication.stop': handleEach(stopOwnMedication),
    'medication.acknowledgeChange': handleEach(acknowledgeChange),
    'appointment.save': handleEach(saveOwnAppointment),
    'appointment.cancel': handleEach(cancelOwnAppointment),
    'appointment.setAttended': handleEach(storeAttendance),
    'patient.setTimeZone': handleEach(storeTimeZone),
  },
  operationPlanners: { 'dose.confirm': planDoseConfirmations },
  recordSources: {
    medication: { table: 'medications', load: loadMedications },
    medicationChange: { table: 'medication_changes', load: loadMedicationChanges },
    task: { table: 'tasks', load: loadTasks },
  },
  jobs: scheduleJobs,
};
