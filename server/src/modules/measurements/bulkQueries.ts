import type { Measurement, MeasurementType } from '@senda/domain';
import type { Pool } from 'pg';
import { INSTANT_FORMAT } from '../../database/conversions';
import { Prisma } from '../../generated/prisma/client';
import type { PatientStatement } from '../sync/patientStatements';

export interface MeasurementFilter {
  type?: MeasurementType;
  from?: string;
  to?: string;
  limit: number;
  offset: number;
}

export function createMeasurementInsert(
  measurements: Measurement[],
  receivedAt: Date,
): PatientStatement {
  const getColumn = <Key extends keyof Measurement>(key: Key): Measurement[Key][] =>
    measurements.map(measurement => measurement[key]);
  return Prisma.sql`
    INSERT INTO measurements (
      patient_id, version, received_at, id, type, value1, value2, unit, taken_at,
      is_time_uncertain, source, is_pulse_irregular, finding)
    SELECT patient.id, patient.version, ${receivedAt.toISOString()}::timestamptz, measurement.*
    FROM patient, unnest(
      ${getColumn('id')}::uuid[],
      ${getColumn('type')}::text[],
      ${getColumn('value1')}::float8[],
      ${getColumn('value2')}::float8[],
      ${getColumn('unit')}::text[],
      ${getColumn('takenAt')}::timestamptz[],
      ${getColumn('isTimeUncertain')}::boolean[],
      ${getColumn('source')}::text[],
      ${getColumn('isPulseIrregular')}::boolean[],
      ${getColumn('finding')}::text[]) AS measurement`;
}

/**
 * Lists newest first. PostgreSQL formats the page as one JSON value, because converting 1,000 rows
 * and their `Date` objects costs more than the query.
 */
export async function listMeasurements(
  pool: Pool,
  patientId: string,
  { type, from = '-infinity', to = 'infinity', limit, offset }: MeasurementFilter,
): Promise<Measurement[]> {
  const { rows } = await pool.query<{ measurements: Measurement[] | null }>(
    `WITH page AS (
      SELECT id, type, value1, value2, unit, source, finding,
        to_char(taken_at, $7) AS "takenAt",
        to_char(received_at, $7) AS "receivedAt",
        to_char(retracted_at, $7) AS "retractedAt",
        is_time_uncertain AS "isTimeUncertain",
        is_pulse_irregular AS "isPulseIrregular",
        is_unwell AS "isUnwell"
      FROM measurements
      WHERE patient_id = $1 AND ($2::text IS NULL OR type = $2) AND taken_at >= $3 AND taken_at < $4
      ORDER BY taken_at DESC, id DESC
      LIMIT $5 OFFSET $6
    )
    SELECT json_agg(page) AS measurements FROM page`,
    [patientId, type, from, to, limit, offset, INSTANT_FORMAT],
  );
  return rows[0]?.measurements ?? [];
}
