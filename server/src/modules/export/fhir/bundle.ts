import type { Bundle, Resource } from '@medplum/fhirtypes';
import { isVisitTask, type Language } from '@senda/domain';
import type { Services } from '../../../services';
import { toAttachment } from '../../attachments/records';
import { toMessage } from '../../messages/records';
import { getOwnCareTeam } from '../../patientRecord/accessLog';
import { toAssignment } from '../../schedule/records';
import { loadExportData } from '../exportData';
import { convertAlert, convertAttachment, convertMessage } from './communications';
import { createFullUrl } from './elements';
import { convertMeasurement, convertResponse, convertSymptomReport } from './observations';
import { convertPeople } from './people';
import {
  convertAssignment,
  convertDose,
  convertMedication,
  convertMedicationChange,
  convertVisit,
} from './treatment';

/** FHIR's JSON format forbids empty strings and empty arrays. */
export function serializeBundle(bundle: Bundle): string {
  return JSON.stringify(bundle, (_key, value: unknown) =>
    value === '' || (Array.isArray(value) && value.length === 0) ? undefined : value,
  );
}

export async function createFhirBundle(
  services: Services,
  patientId: string,
  language?: Language,
): Promise<Bundle> {
  const { prisma } = services;
  const where = { patientId };
  const data = await loadExportData(services, patientId, { language });
  const careTeam = await getOwnCareTeam(prisma, patientId);
  const messages = await prisma.message.findMany({ where, orderBy: { sequence: 'asc' } });
  const attachments = await prisma.attachment.findMany({ where, orderBy: { createdAt: 'asc' } });
  const assignments = await prisma.assignment.findMany({ where, orderBy: { createdAt: 'asc' } });
  const parentIds = new Set([...messages, ...data.symptomReports].map(({ id }) => id));

  const resources: Resource[] = [
    ...convertPeople(data, careTeam),
    ...data.medications.map(medication => convertMedication(data, medication)),
    ...data.medicationChanges.map(change => convertMedicationChange(data, change)),
    ...data.tasks.filter(task => task.kind === 'dose').flatMap(task => convertDose(data, task)),
    ...data.tasks.filter(isVisitTask).map(task => convertVisit(data, task)),
    ...assignments.map(row => convertAssignment(data, toAssignment(row))),
    ...data.measurements.map(measurement => convertMeasurement(data, measurement)),
    ...data.symptomReports.map(report => convertSymptomReport(data, report)),
    ...data.responses.flatMap(response => convertResponse(data, response)),
    ...data.alerts.map(alert => convertAlert(data, alert)),
    ...messages.map(row => convertMessage(data, toMessage(row))),
    ...attachments.map(row =>
      convertAttachment(data, toAttachment(row), parentIds.has(row.parentId)),
    ),
  ];
  return {
    resourceType: 'Bundle',
    type: 'collection',
    language: data.language,
    timestamp: data.now.toISOString(),
    entry: resources.map(resource => ({
      fullUrl: resource.id && createFullUrl(resource.id),
      resource,
    })),
  };
}
