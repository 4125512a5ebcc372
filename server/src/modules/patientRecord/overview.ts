import {
  buildPatientOverview,
  getPeriodInstants,
  type PatientOverview,
  type RecordPeriod,
} from '@senda/domain';
import type { Database } from '../../database/client';
import { getPatient } from '../patients/patientRecord';
import { listMedications, listTasks } from '../schedule/queries';
import { toSymptomReport } from '../symptoms/records';

export async function getPatientOverview(
  database: Database,
  patientId: string,
  period: RecordPeriod,
  now: Date,
): Promise<PatientOverview> {
  const { timeZone } = await getPatient(database, patientId);
  const { from, to } = getPeriodInstants(period, timeZone);
  const [medications, tasks, reportRows] = await Promise.all([
    listMedications(database, patientId),
    listTasks(database, patientId, { ...period, kind: 'dose' }),
    database.symptomReport.findMany({
      where: { patientId, createdAt: { gte: from, lt: to } },
      orderBy: { createdAt: 'asc' },
    }),
  ]);
  return buildPatientOverview({
    period,
    timeZone,
    now,
    medications,
    tasks,
    symptomReports: reportRows.map(toSymptomReport),
  });
}
