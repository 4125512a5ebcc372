import {
  adherenceSchema,
  compareMedicationPriority,
  createAdherence,
  getMissedDoseCutoff,
  getAdherenceRange,
  getCycleDay,
  getLocalDate,
  getLocalizedMedicationName,
  getMedicationPhase,
  isMedicationCurrent,
  isMedicationEndingSoon,
  localDateSchema,
  localizedTextSchema,
  medicationPhaseSchema,
  medicationSchema,
  REGIMEN_TYPES,
  uuidSchema,
  type Adherence,
  type DrugCatalog,
  type Medication,
} from '@senda/domain';
import { z } from 'zod';
import type { Database } from '../../database/client';
import { listMedications } from './queries';
import { toMedication } from './records';

const treatmentSchema = z.object({
  medicationId: uuidSchema,
  drugId: z.string().nullable(),
  name: localizedTextSchema,
  phase: medicationPhaseSchema,
  regimenType: z.enum(REGIMEN_TYPES),
  cycle: z.object({ cycleNumber: z.int(), dayNumber: z.int(), isRestDay: z.boolean() }).nullable(),
  endDate: localDateSchema.nullable(),
  isEndingSoon: z.boolean(),
});

/** A patient's current prescriptions, for a row of the patient list. */
export const treatmentSummarySchema = z
  .object({
    treatments: z.array(treatmentSchema),
    adherence: adherenceSchema,
    unseenChangeCount: z.int(),
  })
  .meta({ id: 'TreatmentSummary' });
export type TreatmentSummary = z.infer<typeof treatmentSummarySchema>;

export const medicationWithAdherenceSchema = medicationSchema
  .extend({ adherence: adherenceSchema })
  .meta({ id: 'MedicationWithAdherence' });

interface PatientZone {
  id: string;
  timeZone: string;
}

interface DoseCounts {
  patientId: string;
  medicationId: string;
  origin: Medication['origin'];
  takenCount: number;
  dueCount: number;
}

/** `calculateAdherence` in SQL, so that a page of patients loads no task. A test compares the two. */
function countDueDoses(
  database: Database,
  patients: PatientZone[],
  now: Date,
): Promise<DoseCounts[]> {
  const ranges = patients.map(({ timeZone }) => getAdherenceRange(getLocalDate(now, timeZone)));
  const missedBefore = getMissedDoseCutoff(now);
  return database.$queryRaw<DoseCounts[]>`
    SELECT patient.id AS "patientId", counts.* FROM unnest(
      ${patients.map(patient => patient.id)}::uuid[],
      ${ranges.map(range => range.fromDate)}::date[],
      ${ranges.map(range => range.toDate)}::date[]
    ) AS patient(id, from_date, to_date), LATERAL (
      SELECT ref_id AS "medicationId", origin,
        (count(*) FILTER (WHERE status = 'done'))::int AS "takenCount", count(*)::int AS "dueCount"
      FROM tasks
      WHERE patient_id = patient.id AND local_date BETWEEN from_date AND to_date
        AND kind = 'dose' AND NOT is_as_needed AND cancel_reason IS NULL AND status <> 'withheld'
        AND (status IN ('done', 'skipped') OR due_at < ${missedBefore}::timestamptz)
      GROUP BY ref_id, origin
    ) counts`;
}

function sumAdherence(rows: DoseCounts[]): Adherence {
  return createAdherence(
    rows.reduce((total, row) => total + row.takenCount, 0),
    rows.reduce((total, row) => total + row.dueCount, 0),
  );
}

function groupByPatient<Row extends { patientId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    groups.set(row.patientId, [...(groups.get(row.patientId) ?? []), row]);
  }
  return groups;
}

function summarizeTreatment(
  medication: Medication,
  catalog: DrugCatalog,
  today: string,
): z.infer<typeof treatmentSchema> {
  const cycleDay = getCycleDay(medication, today);
  return {
    medicationId: medication.id,
    drugId: medication.drugId,
    name: getLocalizedMedicationName(catalog, medication),
    phase: getMedicationPhase(medication, today),
    regimenType: medication.regimen.type,
    cycle: cycleDay && {
      cycleNumber: cycleDay.cycleNumber,
      dayNumber: cycleDay.dayNumber,
      isRestDay: cycleDay.isRestDay,
    },
    endDate: medication.endDate,
    isEndingSoon: isMedicationEndingSoon(medication, today),
  };
}

/** Returns a summary for each of `patients`, by id, in three queries. */
export async function listTreatmentSummaries(
  database: Database,
  patients: PatientZone[],
  now: Date,
  catalog: DrugCatalog,
): Promise<Map<string, TreatmentSummary>> {
  const patientId = { in: patients.map(patient => patient.id) };
  const medicationRows = groupByPatient(
    await database.medication.findMany({
      where: { patientId, origin: 'prescribed', stoppedAt: null },
      orderBy: [{ createdAt: 'asc' }, { name: 'asc' }],
    }),
  );
  const unseenChanges = groupByPatient(
    await database.medicationChange.findMany({
      where: { patientId, acknowledgedAt: null },
      select: { patientId: true },
    }),
  );
  const doseCounts = await countDueDoses(database, patients, now);
  const prescribedCounts = groupByPatient(doseCounts.filter(row => row.origin === 'prescribed'));

  return new Map(
    patients.map(({ id, timeZone }) => {
      const today = getLocalDate(now, timeZone);
      const treatments = (medicationRows.get(id) ?? [])
        .map(toMedication)
        .filter(medication => isMedicationCurrent(medication, today))
        .sort(compareMedicationPriority)
        .map(medication => summarizeTreatment(medication, catalog, today));
      const adherence = sumAdherence(prescribedCounts.get(id) ?? []);
      return [id, { treatments, adherence, unseenChangeCount: unseenChanges.get(id)?.length ?? 0 }];
    }),
  );
}

export async function listMedicationsWithAdherence(
  database: Database,
  patient: PatientZone,
  now: Date,
): Promise<z.infer<typeof medicationWithAdherenceSchema>[]> {
  const medications = await listMedications(database, patient.id);
  const doseCounts = await countDueDoses(database, [patient], now);
  return medications.sort(compareMedicationPriority).map(medication => ({
    ...medication,
    adherence: sumAdherence(doseCounts.filter(row => row.medicationId === medication.id)),
  }));
}
