import {
  getPeriodInstants,
  type AlertLevel,
  type AlertOutcome,
  type Centre,
  type Language,
  type LocalizedText,
  type Measurement,
  type Medication,
  type MedicationChange,
  type Patient,
  type QuestionnaireResponse,
  type RecordPeriod,
  type SymptomReport,
  type Task,
} from '@senda/domain';
import type { Alert as AlertRow } from '../../generated/prisma/client';
import { toNullableInstant } from '../../database/conversions';
import type { Services } from '../../services';
import { getCentre } from '../centres/centreRecord';
import { toMeasurement } from '../measurements/records';
import { getPatient } from '../patients/patientRecord';
import { toQuestionnaireResponse } from '../questionnaires/records';
import { listMedications } from '../schedule/queries';
import { toMedicationChange, toTask } from '../schedule/records';
import { toSymptomReport } from '../symptoms/records';

/** Omits the closing note, which professionals write for each other. */
export interface ExportedAlert {
  id: string;
  level: AlertLevel;
  title: LocalizedText;
  raisedAt: string;
  closedAt: string | null;
  outcome: AlertOutcome | null;
}

/** Every list is oldest first, and includes retracted records. */
export interface ExportData {
  language: Language;
  now: Date;
  patient: Patient;
  centre: Centre;
  medications: Medication[];
  medicationChanges: MedicationChange[];
  tasks: Task[];
  measurements: Measurement[];
  symptomReports: SymptomReport[];
  responses: QuestionnaireResponse[];
  alerts: ExportedAlert[];
}

function toExportedAlert(row: AlertRow): ExportedAlert {
  return {
    id: row.id,
    level: row.level,
    title: row.title as LocalizedText,
    raisedAt: row.raisedAt.toISOString(),
    closedAt: toNullableInstant(row.closedAt),
    outcome: row.outcome as AlertOutcome | null,
  };
}

/** Loads the records of `period`, or all of them. `language` defaults to the patient's. */
export async function loadExportData(
  { prisma, clock }: Services,
  patientId: string,
  { language, period }: { language?: Language; period?: RecordPeriod },
): Promise<ExportData> {
  const patient = await getPatient(prisma, patientId);
  const instants = period && getPeriodInstants(period, patient.timeZone);
  const range = instants && { gte: instants.from, lt: instants.to };
  const localDate = period && { gte: new Date(period.fromDate), lte: new Date(period.toDate) };

  // One query at a time: a large export must not take the connections that alerts need.
  const changes = await prisma.medicationChange.findMany({
    where: { patientId, createdAt: range },
    orderBy: { createdAt: 'asc' },
  });
  const tasks = await prisma.task.findMany({
    where: { patientId, localDate },
    orderBy: { dueAt: 'asc' },
  });
  const measurements = await prisma.measurement.findMany({
    where: { patientId, takenAt: range },
    orderBy: { takenAt: 'asc' },
  });
  const reports = await prisma.symptomReport.findMany({
    where: { patientId, createdAt: range },
    orderBy: { createdAt: 'asc' },
  });
  const responses = await prisma.questionnaireResponse.findMany({
    where: { patientId, completedAt: range },
    orderBy: { completedAt: 'asc' },
  });
  const alerts = await prisma.alert.findMany({
    where: { patientId, raisedAt: range },
    orderBy: { raisedAt: 'asc' },
  });

  return {
    language: language ?? patient.language,
    now: clock.now(),
    patient,
    centre: await getCentre(prisma, patient.centreId),
    medications: await listMedications(prisma, patientId),
    medicationChanges: changes.map(toMedicationChange),
    tasks: tasks.map(toTask),
    measurements: measurements.map(toMeasurement),
    symptomReports: reports.map(toSymptomReport),
    responses: responses.map(toQuestionnaireResponse),
    alerts: alerts.map(toExportedAlert),
  };
}
