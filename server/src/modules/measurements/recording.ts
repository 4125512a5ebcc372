import {
  applyWeightRule,
  createMeasurement,
  findMeasurementIssues,
  reviseLaterWeights,
  toMeasurementCompletion,
  type AlertRequest,
  type Measurement,
  type MeasurementThresholds,
  type OperationOf,
  type RecordMeasurementPayload,
} from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import { planWithAlerts } from '../alerts/alertPlan';
import { raiseAlerts } from '../alerts/raiseAlert';
import { requireMonitorAccess } from '../patients/cardiacGroup';
import { planTaskCompletions } from '../schedule/taskCompletion';
import {
  executeStatements,
  toPatientReader,
  type PatientReader,
  type PatientStatement,
  type WritePlan,
} from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { listMeasurementAlerts } from './alertRequests';
import { createMeasurementInsert } from './bulkQueries';
import { loadProtocol } from './protocol';
import { loadNearbyWeights, updateMeasurements } from './records';

interface RecordingPlan {
  /** They insert the measurements and complete their tasks. */
  statements: PatientStatement[];
  revisedWeights: Measurement[];
  alerts: AlertRequest[];
}

function validatePayload(payload: RecordMeasurementPayload): void {
  const [issue] = findMeasurementIssues(payload);
  if (issue) {
    const field = `payload.${issue.field}`;
    throw new ApiError(422, issue.code, `${field} is not accepted for type ${payload.type}`, field);
  }
}

/** Keeps the first payload of each id. */
function createMeasurements(
  payloads: RecordMeasurementPayload[],
  thresholds: MeasurementThresholds,
  now: Date,
): Measurement[] {
  const receivedAt = now.toISOString();
  const measurementsById = new Map<string, Measurement>();
  for (const payload of payloads) {
    if (!measurementsById.has(payload.id)) {
      measurementsById.set(payload.id, {
        ...createMeasurement(payload, thresholds, now),
        receivedAt,
      });
    }
  }
  return [...measurementsById.values()];
}

async function planRecording(
  reader: PatientReader,
  operations: OperationOf<'measurement.record'>[],
): Promise<RecordingPlan> {
  const payloads = operations.map(operation => operation.payload);
  payloads.forEach(validatePayload);
  const appliedVersions = payloads.map(payload => payload.protocolVersion);
  const protocol = await loadProtocol(reader, appliedVersions);
  const { thresholds } = protocol;

  const readings = createMeasurements(payloads, thresholds, reader.now);
  await requireMonitorAccess(reader, readings);
  const storedWeights = await loadNearbyWeights(reader, readings);
  const measurements = applyWeightRule(readings, storedWeights, thresholds);
  const revisedWeights = reviseLaterWeights(measurements, storedWeights, thresholds);
  const references = [...storedWeights, ...measurements];
  return {
    statements: [
      createMeasurementInsert(measurements, reader.now),
      ...(await planTaskCompletions(reader, measurements.map(toMeasurementCompletion))),
    ],
    revisedWeights,
    alerts: listMeasurementAlerts([...measurements, ...revisedWeights], protocol, references),
  };
}

/** Returns null when the measurements change the finding of a stored weight. */
export async function planMeasurements(
  reader: PatientReader,
  operations: OperationOf<'measurement.record'>[],
): Promise<WritePlan | null> {
  const { statements, revisedWeights, alerts } = await planRecording(reader, operations);
  return revisedWeights.length === 0 ? planWithAlerts(reader, statements, alerts) : null;
}

/** A monitor reading that is imported again has the same id, in a new operation. */
async function omitStoredMeasurements(
  { transaction, patient }: PatientWrite,
  operations: OperationOf<'measurement.record'>[],
): Promise<OperationOf<'measurement.record'>[]> {
  const ids = operations.map(({ payload }) => payload.id);
  const rows = await transaction.$queryRaw<{ id: string }[]>`
    SELECT id FROM measurements WHERE patient_id = ${patient.id}::uuid AND id = ANY (${ids}::uuid[])`;
  const storedIds = new Set(rows.map(row => row.id));
  return operations.filter(({ payload }) => !storedIds.has(payload.id));
}

export async function recordMeasurements(
  write: PatientWrite,
  operations: OperationOf<'measurement.record'>[],
): Promise<void> {
  const newOperations = await omitStoredMeasurements(write, operations);
  const plan = await planRecording(toPatientReader(write), newOperations);
  await executeStatements(write, plan.statements);
  await updateMeasurements(write, plan.revisedWeights);
  await raiseAlerts(write, plan.alerts);
}
