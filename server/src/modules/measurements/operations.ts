import {
  answerFollowUp,
  getCompletionRange,
  retractMeasurement,
  reviseLaterWeights,
  toMeasurementCompletion,
  type Measurement,
  type OperationOf,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { raiseAlerts, retractAlertSource } from '../alerts/raiseAlert';
import { reopenTask } from '../schedule/taskCompletion';
import { toPatientReader } from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { listMeasurementAlerts } from './alertRequests';
import { loadProtocol } from './protocol';
import { loadMeasurements, loadNearbyWeights, toMeasurement, updateMeasurements } from './records';

async function loadMeasurement(write: PatientWrite, id: string): Promise<Measurement> {
  const [measurement] = await loadMeasurements(write.transaction, [id], write.patient.id);
  if (!measurement) {
    throw createNotFoundError('payload.measurementId');
  }
  return measurement;
}

export async function storeFollowUpAnswer(
  write: PatientWrite,
  { payload }: OperationOf<'measurement.answerFollowUp'>,
): Promise<void> {
  const measurement = await loadMeasurement(write, payload.measurementId);
  // Any finding will do: a newer protocol may have classified the value as worse than the phone did.
  if (!measurement.finding) {
    const message = 'payload.measurementId names a measurement without a finding';
    throw new ApiError(409, 'follow_up_not_asked', message, 'payload.measurementId');
  }
  const answeredMeasurement = answerFollowUp(measurement, payload.isUnwell);
  await updateMeasurements(write, [answeredMeasurement]);
  const protocol = await loadProtocol(toPatientReader(write));
  await raiseAlerts(write, listMeasurementAlerts([answeredMeasurement], protocol));
}

async function reopenMeasurementTask(write: PatientWrite, measurement: Measurement): Promise<void> {
  const { from, to } = getCompletionRange(measurement.takenAt);
  const remainingRows = await write.transaction.measurement.findMany({
    where: {
      patientId: write.patient.id,
      type: measurement.type,
      takenAt: { gte: from, lt: to },
      retractedAt: null,
    },
    orderBy: { takenAt: 'asc' },
  });
  await reopenTask(
    write,
    toMeasurementCompletion(measurement),
    remainingRows.map(toMeasurement).map(toMeasurementCompletion),
  );
}

export async function storeMeasurementRetraction(
  write: PatientWrite,
  { payload }: OperationOf<'measurement.retract'>,
): Promise<void> {
  const measurement = await loadMeasurement(write, payload.measurementId);
  if (measurement.retractedAt) {
    return;
  }
  const protocol = await loadProtocol(toPatientReader(write));
  const retractedMeasurement = retractMeasurement(measurement, write.now.toISOString());
  await updateMeasurements(write, [retractedMeasurement]);
  await retractAlertSource(write, measurement.id);
  await reopenMeasurementTask(write, measurement);

  const storedWeights = await loadNearbyWeights(toPatientReader(write), [measurement]);
  const revisedWeights = reviseLaterWeights(
    [retractedMeasurement],
    storedWeights,
    protocol.thresholds,
  );
  await updateMeasurements(write, revisedWeights);
  for (const weight of revisedWeights) {
    await retractAlertSource(write, weight.id);
  }
  // The mistaken weight may have hidden a smaller change in the opposite direction.
  await raiseAlerts(write, listMeasurementAlerts(revisedWeights, protocol, storedWeights));
}
