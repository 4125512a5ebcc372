import { randomUUID } from 'node:crypto';
import {
  addDays,
  getLocalDate,
  type MeasurementType,
  type MedicationInput,
  type SymptomAction,
} from '@senda/domain';
import { storeAttachment } from '../../src/modules/attachments/service';
import { markMessagesRead } from '../../src/modules/messages/service';
import { writePatientData } from '../../src/modules/sync/patientWrite';
import { applyOperation } from './operations';
import type { DemoAction, DemoContext, DemoMedication } from './scenario';
import { drawSkinPicture } from './skinPicture';

interface DemoReport {
  category: string;
  action: SymptomAction;
  /** Option ids by question id, in the order asked, after "none" to the warning signs. */
  answers: Record<string, string>;
  note?: string;
  /** One photo for each entry. */
  spotCounts?: number[];
}

export function toMedicationInput(
  { durationDays, ...medication }: DemoMedication,
  startDate: string,
): MedicationInput {
  return {
    ...medication,
    startDate,
    endDate: durationDays ? addDays(startDate, durationDays - 1) : null,
  };
}

export function addOwnMedication(medication: DemoMedication): DemoAction {
  return context =>
    applyOperation(context, 'medication.add', {
      medicationId: randomUUID(),
      medication: toMedicationInput(
        medication,
        getLocalDate(context.services.clock.now(), context.timeZone),
      ),
    });
}

export function recordMeasurement(
  type: MeasurementType,
  value1: number,
  value2: number | null = null,
): DemoAction {
  return context =>
    applyOperation(context, 'measurement.record', {
      id: randomUUID(),
      type,
      value1,
      value2,
      takenAt: context.services.clock.now().toISOString(),
      source: 'manual',
    });
}

export function reportSymptom({
  category,
  action,
  answers,
  note = '',
  spotCounts = [],
}: DemoReport): DemoAction {
  return async context => {
    const reportId = randomUUID();
    const photos = spotCounts.map(spotCount => ({ id: randomUUID(), spotCount }));
    await applyOperation(context, 'symptom.report', {
      reportId,
      category,
      protocolVersion: 1,
      answers: Object.entries({ warning_signs: 'none', ...answers }).map(
        ([questionId, optionId]) => ({ questionId, optionId }),
      ),
      note,
      attachmentIds: photos.map(photo => photo.id),
      activeDrugIds: [],
      displayedAction: action,
    });
    for (const { id, spotCount } of photos) {
      const content = await drawSkinPicture(spotCount);
      await storeAttachment(
        context.services,
        context.patient.id,
        { id, parentType: 'symptomReport', parentId: reportId },
        {
          content,
          metadata: {
            kind: 'image',
            mimeType: 'image/jpeg',
            fileName: 'skin.jpg',
            sizeBytes: content.length,
          },
        },
      );
    }
  };
}

export function sendPatientMessage(body: string): DemoAction {
  return context =>
    applyOperation(context, 'message.send', { messageId: randomUUID(), body, attachmentIds: [] });
}

export function readMessages(readerSide: 'patient' | 'team'): DemoAction {
  return ({ services, patient }) =>
    writePatientData(services, patient.id, async write => {
      const messages = await write.transaction.message.findMany({
        where: { patientId: patient.id },
      });
      await markMessagesRead(write, readerSide, {
        messageIds: messages.map(message => message.id),
        readAt: write.now.toISOString(),
      });
    });
}

export async function acknowledgeChanges(context: DemoContext): Promise<void> {
  const changes = await context.services.prisma.medicationChange.findMany({
    where: { patientId: context.patient.id, acknowledgedAt: null },
  });
  for (const change of changes) {
    await applyOperation(context, 'medication.acknowledgeChange', { changeId: change.id });
  }
}
