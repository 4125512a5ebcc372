import {
  getWeightContextRange,
  type Measurement,
  type MeasurementFinding,
  type MeasurementSource,
  type MeasurementType,
} from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { Measurement as MeasurementRow } from '../../generated/prisma/client';
import type { PatientReader } from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';

export function toMeasurement(row: MeasurementRow): Measurement {
  return {
    id: row.id,
    type: row.type as MeasurementType,
    value1: row.value1,
    value2: row.value2,
    unit: row.unit,
    takenAt: row.takenAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    isTimeUncertain: row.isTimeUncertain,
    source: row.source as MeasurementSource,
    isPulseIrregular: row.isPulseIrregular,
    finding: row.finding as MeasurementFinding | null,
    isUnwell: row.isUnwell,
    retractedAt: toNullableInstant(row.retractedAt),
  };
}

export async function loadMeasurements(
  database: Database,
  ids: string[],
  patientId: string,
): Promise<Measurement[]> {
  const rows = await database.measurement.findMany({ where: { patientId, id: { in: ids } } });
  return rows.map(toMeasurement);
}

/** Loads the stored weights that the weights among `measurements` are compared with or affect. */
export async function loadNearbyWeights(
  { database, patient }: PatientReader,
  measurements: Measurement[],
): Promise<Measurement[]> {
  const range = getWeightContextRange(measurements);
  if (!range) {
    return [];
  }
  const rows = await database.measurement.findMany({
    where: {
      patientId: patient.id,
      type: 'weight',
      takenAt: { gte: range.from, lt: range.to },
    },
  });
  return rows.map(toMeasurement);
}

export async function updateMeasurements(
  write: PatientWrite,
  measurements: Measurement[],
): Promise<void> {
  for (const { id, finding, isUnwell, retractedAt } of measurements) {
    await write.transaction.measurement.update({
      where: { patientId_id: { patientId: write.patient.id, id } },
      data: { finding, isUnwell, retractedAt, version: write.version },
    });
  }
}
