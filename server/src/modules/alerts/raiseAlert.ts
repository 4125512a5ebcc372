import type { AlertRequest } from '@senda/domain';
import { executePlan, toPatientReader } from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { planAlert } from './alertPlan';

export async function raiseAlert(write: PatientWrite, request: AlertRequest): Promise<void> {
  await executePlan(write, await planAlert(toPatientReader(write), request));
}

export async function raiseAlerts(write: PatientWrite, requests: AlertRequest[]): Promise<void> {
  for (const request of requests) {
    await raiseAlert(write, request);
  }
}

/** Annotates the alerts of a retracted record. They stay open until a professional closes them. */
export async function retractAlertSource(write: PatientWrite, sourceId: string): Promise<void> {
  await write.transaction.alertOccurrence.updateMany({
    where: { patientId: write.patient.id, sourceId, retractedAt: null },
    data: { retractedAt: write.now },
  });
}
