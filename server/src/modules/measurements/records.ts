import type {
  Measurement,
  MeasurementFinding,
  MeasurementSource,
  MeasurementType,
} from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { Measurement as MeasurementRow } from '../../generated/prisma/client';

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
