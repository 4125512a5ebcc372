import {
  answerFollowUp,
  applyWeightRule,
  createMeasurement,
  createMeasurementAlert,
  findMeasurementIssues,
  getCompletionRange,
  getWeightContextRange,
  MEASUREMENT_PROTOCOL_KEY,
  mergeThresholds,
  retractMeasurement,
  reviseLaterWeights,
  toMeasurementCompletion,
  type Measurement,
  type MeasurementProtocol,
  type MeasurementThresholds,
  type OperationOf,
  type RecordMeasurementPayload,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { raiseAlert, retractAlertSource } from '../alerts/raiseAlert';
import { getContentVersion } from '../content/publishedContent';
import { requireMonitorAccess } from '../patients/cardiacGroup';
import { completeTasks, reopenTask } from '../schedule/taskCompletion';
import type { PatientWrite } from '../sync/patientWrite';
import { insertMeasurements } from './bulkQueries';
import { loadMeasurements, toMeasurement } from './records';

function validatePayload(payload: RecordMeasurementPayload): void {
  const [issue] = findMeasurementIssues(payload);
  if (issue) {
    const field = `payload.${issue.field}`;
    throw new ApiError(422, issue.code, `${field} is not accepted for type ${payload.type}`, field);
  }
}

/**
 * Returns the current protocol, made as strict as each of `appliedVersions`: whatever an offline
 * phone told the patient to call about must also reach the team as an alert.
 */
async function loadProtocol(
  { transaction, patient }: PatientWrite,
  appliedVersions: (number | undefined)[] = [],
): Promise<MeasurementProtocol> {
  const loadVersion = async (version?: number): Promise<MeasurementProtocol | undefined> =>
    (
      await getContentVersion(
        transaction,
        patient,
        'measurementProtocol',
        MEASUREMENT_PROTOCOL_KEY,
        version,
      )
    )?.body;

  const protocol = await loadVersion();
  if (!protocol) {
    throw new Error(`Centre ${patient.centreId} has no published measurementProtocol`);
  }
  let { thresholds } = protocol;
  for (const version of new Set(appliedVersions)) {
    thresholds = mergeThresholds(
      thresholds,
      (await loadVersion(version))?.thresholds ?? thresholds,
    );
  }
  return { ...protocol, thresholds };
}

async function loadMeasurement(write: PatientWrite, id: string): Promise<Measurement> {
  const [measurement] = await loadMeasurements(write.transaction, [id], write.patient.id);
  if (!measurement) {
    throw createNotFoundError('payload.measurementId');
  }
  return measurement;
}

/** Loads the stored weights that the weights among `measurements` are compared with or affect. */
async function loadNearbyWeights(
  write: PatientWrite,
  measurements: Measurement[],
): Promise<Measurement[]> {
  const range = getWeightContextRange(measurements);
  if (!range) {
    return [];
  }
  const rows = await write.transaction.measurement.findMany({
    where: {
      patientId: write.patient.id,
      type: 'weight',
      takenAt: { gte: range.from, lt: range.to },
    },
  });
  return rows.map(toMeasurement);
}

async function updateMeasurements(write: PatientWrite, measurements: Measurement[]): Promise<void> {
  for (const { id, finding, isUnwell, retractedAt } of measurements) {
    await write.transaction.measurement.update({
      where: { patientId_id: { patientId: write.patient.id, id } },
      data: { finding, isUnwell, retractedAt, version: write.version },
    });
  }
}

async function raiseAlerts(
  write: PatientWrite,
  measurements: Measurement[],
  protocol: MeasurementProtocol,
  weights: Measurement[] = [],
): Promise<void> {
  for (const measurement of measurements) {
    const alert = createMeasurementAlert(measurement, protocol, weights);
    if (alert) {
      await raiseAlert(write, alert);
    }
  }
}

/** Keeps the first payload of each id, as the insert does. */
function createMeasurements(
  payloads: RecordMeasurementPayload[],
  thresholds: MeasurementThresholds,
  now: Date,
): Measurement[] {
  const measurementsById = new Map<string, Measurement>();
  for (const payload of payloads) {
    if (!measurementsById.has(payload.id)) {
      measurementsById.set(payload.id, createMeasurement(payload, thresholds, now));
    }
  }
  return [...measurementsById.values()];
}

export async function recordMeasurements(
  write: PatientWrite,
  operations: OperationOf<'measurement.record'>[],
): Promise<void> {
  const payloads = operations.map(operation => operation.payload);
  payloads.forEach(validatePayload);
  const protocol = await loadProtocol(
    write,
    payloads.map(payload => payload.protocolVersion),
  );
  const { thresholds } = protocol;

  const measurements = createMeasurements(payloads, thresholds, write.now);
  await requireMonitorAccess(write, measurements);
  const storedWeights = await loadNearbyWeights(write, measurements);
  const inserted = await insertMeasurements(
    write,
    applyWeightRule(measurements, storedWeights, thresholds),
  );
  const revisedWeights = reviseLaterWeights(inserted, storedWeights, thresholds);
  await updateMeasurements(write, revisedWeights);
  await raiseAlerts(write, [...inserted, ...revisedWeights], protocol, [
    ...storedWeights,
    ...inserted,
  ]);
  await completeTasks(write, inserted.map(toMeasurementCompletion));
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
  await raiseAlerts(write, [answeredMeasurement], await loadProtocol(write));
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
  const protocol = await loadProtocol(write);
  const retractedMeasurement = retractMeasurement(measurement, write.now.toISOString());
  await updateMeasurements(write, [retractedMeasurement]);
  await retractAlertSource(write, measurement.id);
  await reopenMeasurementTask(write, measurement);

  const storedWeights = await loadNearbyWeights(write, [measurement]);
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
  await raiseAlerts(write, revisedWeights, protocol, storedWeights);
}
