import { MEDICATIONS } from '../dev/demo/medications';
import { recordMeasurement, reportSymptom, sendPatientMessage } from '../dev/demo/patientActions';
import { createCheckIn } from '../dev/demo/routine';
import { assignRoutine, bookAppointment, prescribeMedication } from '../dev/demo/teamActions';
import { issueCode } from '../src/modules/auth/codes';

/** Appears in the patient's name and in every text of the record. */
export const CONFIDENTIAL_MARKER = 'Quintanilla';

/** Creates a patient with a record of each kind, and returns their ids by route parameter name. */
export async function createPopulatedPatient(server) {
  const team = await server.createCareTeam({
    name: `Elena ${CONFIDENTIAL_MARKER}`,
    diagnosis: CONFIDENTIAL_MARKER,
  });
  const { patient, professional } = team;
  const context = { services: server.services, patient, staff: { physician: professional } };
  const actions = [
    prescribeMedication({ ...MEDICATIONS.capecitabine, notes: CONFIDENTIAL_MARKER }),
    assignRoutine({
      kind: 'measure',
      refId: 'weight',
      recurrence: { type: 'once' },
      timesOfDay: ['10:00'],
    }),
    bookAppointment(
      { kind: 'appointment', title: CONFIDENTIAL_MARKER, localTime: '10:00', location: '' },
      1,
    ),
    recordMeasurement('temperature', 38.4),
    sendPatientMessage(CONFIDENTIAL_MARKER),
    reportSymptom({
      category: 'fatigue',
      action: 'selfcare',
      answers: { rest: 'relieved', dizziness: 'absent' },
      note: CONFIDENTIAL_MARKER,
      spotCounts: [1],
    }),
  ];
  for (const action of actions) {
    await action(context);
  }
  await patient.pushOperations([createCheckIn(0, server.clock.now().toISOString())]);

  const findId = async (model, filter = {}) =>
    (await server.prisma[model].findFirstOrThrow({ where: { patientId: patient.id, ...filter } }))
      .id;
  const ids = {
    patientId: patient.id,
    professionalId: professional.id,
    sessionId: patient.sessionId,
    codeId: (await issueCode(server.services, server.prisma, 'recovery', { patientId: patient.id }))
      .id,
    alertId: await findId('alert'),
    assignmentId: await findId('assignment'),
    id: await findId('attachment'),
    measurementId: await findId('measurement'),
    medicationId: await findId('medication'),
    reportId: await findId('symptomReport'),
    responseId: await findId('questionnaireResponse'),
    taskId: await findId('task', { kind: 'appointment' }),
  };
  return { ...team, ids };
}
