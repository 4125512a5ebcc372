import type { Communication, DocumentReference, Flag } from '@medplum/fhirtypes';
import { joinTextParts, type Attachment, type Message } from '@senda/domain';
import type { ExportData, ExportedAlert } from '../exportData';
import { SUMMARY_TEXTS } from '../summary/texts';
import { createHl7Concept, createReference } from './elements';

export function convertMessage({ patient, centre }: ExportData, message: Message): Communication {
  const isFromPatient = message.senderRole === 'patient';
  return {
    resourceType: 'Communication',
    id: message.id,
    status: 'completed',
    subject: createReference(patient),
    sender: isFromPatient ? createReference(patient) : { display: message.senderName },
    recipient: [createReference(isFromPatient ? centre : patient)],
    sent: message.sentAt,
    received: message.readAt ?? undefined,
    payload: message.body ? [{ contentString: message.body }] : [],
  };
}

/** Refers to the file by the route that serves it: embedded videos would make a Bundle of gigabytes. */
export function convertAttachment(
  { patient }: ExportData,
  attachment: Attachment,
  hasParent: boolean,
): DocumentReference {
  const { id, mimeType, sizeBytes, fileName } = attachment;
  return {
    resourceType: 'DocumentReference',
    id,
    status: 'current',
    subject: createReference(patient),
    date: attachment.createdAt,
    content: [
      {
        attachment: {
          contentType: mimeType,
          size: sizeBytes,
          title: fileName,
          url: `/attachments/${id}/content`,
        },
      },
    ],
    context: hasParent ? { related: [createReference({ id: attachment.parentId })] } : undefined,
  };
}

export function convertAlert({ patient, language }: ExportData, alert: ExportedAlert): Flag {
  const { alertLevels, alertOutcomes } = SUMMARY_TEXTS[language];
  return {
    resourceType: 'Flag',
    id: alert.id,
    status: alert.closedAt ? 'inactive' : 'active',
    category: [createHl7Concept('flag-category', 'clinical')],
    code: {
      text: joinTextParts([
        alertLevels[alert.level],
        alert.title[language],
        alert.outcome && alertOutcomes[alert.outcome],
      ]),
    },
    subject: createReference(patient),
    period: { start: alert.raisedAt, end: alert.closedAt ?? undefined },
  };
}
