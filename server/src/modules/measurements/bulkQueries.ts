import type { Measurement, MeasurementType } from '@senda/domain';
import type { Database } from '../../database/client';
import type { PatientWrite } from '../sync/patientWrite';

/** The `to_char` pattern that matches `Date.toISOString` in a UTC session. */
const INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

export interface MeasurementFilter {
  type?: MeasurementType;
  from?: string;
  to?: string;
  limit: number;
  offset: number;
}

/** Returns the measurements that were new. A monitor reading that is imported again has the same id. */
export async function insertMeasurements(
  { transaction, patient, version, now }: PatientWrite,
  measurements: Measurement[],
): Promise<Measurement[]> {
  const getColumn = <Key extends keyof Measurement>(key: Key): Measurement[Key][] =>
    measurements.map(measurement => measurement[key]);
  const rows = await transaction.$queryRaw<{ id: string }[]>`
    INSERT INTO measurements (
      patient_id, version, received_at, id, type, value1, value2, unit, taken_at,
      is_time_uncertain, source, is_pulse_irregular, finding)
    SELECT ${patient.id}::uuid, ${version}::integer, ${now}::timestamptz, * FROM unnest(
      ${getColumn('id')}::uuid[],
      ${getColumn('type')}::text[],
      ${getColumn('value1')}::float8[],
      ${getColumn('value2')}::float8[],
      ${getColumn('unit')}::text[],
      ${getColumn('takenAt')}::timestamptz[],
      ${getColumn('isTimeUncertain')}::boolean[],
      ${getColumn('source')}::text[],
      ${getColumn('isPulseIrregular')}::boolean[],
      ${getColumn('finding')}::text[])
    ON CONFLICT DO NOTHING
    RETURNING id`;
  const insertedIds = new Set(rows.map(row => row.id));
  return measurements.filter(measurement => insertedIds.has(measurement.id));
}

/**
 * Returns `{ items: Measurement[] }`, newest first, as JSON text. PostgreSQL writes the text, which
 * spares the event loop from building and serialising thousands of objects.
 */
export async function listMeasurementsAsJson(
  database: Database,
  patientId: string,
  { type, from, to, limit, offset }: MeasurementFilter,
): Promise<string> {
  const [row] = await database.$queryRaw<{ items: string | null }[]>`
    SELECT string_agg(row_to_json(item)::text, ',') AS items FROM (
      SELECT id, type, value1, value2, unit, source, finding,
        to_char(taken_at, ${INSTANT_FORMAT}) AS "takenAt",
        to_char(received_at, ${INSTANT_FORMAT}) AS "receivedAt",
        to_char(retracted_at, ${INSTANT_FORMAT}) AS "retractedAt",
        is_time_uncertain AS "isTimeUncertain",
        is_pulse_irregular AS "isPulseIrregular",
        is_unwell AS "isUnwell"
      FROM measurements
      WHERE patient_id = ${patientId}::uuid
        AND (${type ?? null}::text IS NULL OR type = ${type ?? null})
        AND taken_at >= ${from ?? '-infinity'}::timestamptz
        AND taken_at < ${to ?? 'infinity'}::timestamptz
      ORDER BY taken_at DESC, id DESC
      LIMIT ${limit} OFFSET ${offset}
    ) item`;
  return `{"items":[${row?.items ?? ''}]}`;
}
