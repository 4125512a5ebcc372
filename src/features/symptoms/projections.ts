import { createSymptomReport, mergeSymptomAttachmentIds } from '@senda/domain';
import type { Projections } from '../sync/projection';
import { queryTriageContext } from './triageContext';

export const symptomProjections: Projections = {
  'symptom.report': async ({ payload, occurredAt: createdAt }, { store, patient }) => {
    const protocol = await store.getContent(
      'symptomProtocol',
      payload.category,
      payload.protocolVersion,
    );
    if (!protocol || (await store.getRecord('symptomReport', payload.reportId))) {
      return {};
    }
    const context = await queryTriageContext(store, {
      createdAt,
      timeZone: patient.timeZone,
      additionalDrugIds: payload.activeDrugIds,
    });
    const report = createSymptomReport({ ...context, payload, createdAt, protocol: protocol.body });
    return report ? { symptomReport: [report] } : {};
  },

  'symptom.attach': async ({ payload }, { store }) => {
    const report = await store.getRecord('symptomReport', payload.reportId);
    const attachmentIds =
      report && mergeSymptomAttachmentIds(report.attachmentIds, payload.attachmentIds);
    return report && attachmentIds ? { symptomReport: [{ ...report, attachmentIds }] } : {};
  },

  'symptom.retract': async ({ payload, occurredAt }, { store }) => {
    const report = await store.getRecord('symptomReport', payload.reportId);
    return report?.retractedAt === null
      ? { symptomReport: [{ ...report, retractedAt: occurredAt }] }
      : {};
  },
};
