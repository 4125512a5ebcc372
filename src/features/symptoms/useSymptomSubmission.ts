import { StackActions, useNavigation } from '@react-navigation/native';
import {
  createSymptomReport,
  evaluateSymptomAnswers,
  findRedFlagAnswer,
  requiresEmergencyServices,
  type ContentOf,
  type StopRule,
  type SymptomAnswer,
  type SymptomReport,
  type SymptomReportPayload,
} from '@senda/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import type { AttachmentDraft } from '../attachments/useAttachmentDraft';
import type { UrgentResult } from '../navigation/params/symptoms';
import { useEnqueueOperation } from '../sync/hooks';
import { useDeleteSymptomDraft } from './draftHooks';
import type { TriageContext } from './triageContext';

export interface SymptomDraft {
  protocol: ContentOf<'symptomProtocol'>;
  /** A complete path through `protocol`. */
  answers: SymptomAnswer[];
  note: string;
}

interface SymptomSubmission {
  previewReport: (draft: SymptomDraft) => SymptomReport;
  /** Saves the report and replaces the wizard with its result. */
  submitReport: (draft: SymptomDraft) => Promise<void>;
}

export function useSymptomSubmission(
  reportId: string,
  triageContext: TriageContext,
  attachments: AttachmentDraft,
): SymptomSubmission {
  const { t } = useTranslation('symptoms');
  const { localizeText } = useFormatter();
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const deleteDraft = useDeleteSymptomDraft();

  function createPayload({ protocol, answers, note }: SymptomDraft): SymptomReportPayload {
    return {
      reportId,
      category: protocol.key,
      protocolVersion: protocol.version,
      answers,
      note,
      attachmentIds: attachments.ids,
      activeDrugIds: triageContext.drugs.map(drug => drug.drugId),
      displayedAction:
        evaluateSymptomAnswers(protocol.body, answers, triageContext.drugs)?.action ?? 'selfcare',
    };
  }

  function previewReport(draft: SymptomDraft): SymptomReport {
    const report = createSymptomReport({
      ...triageContext,
      payload: createPayload(draft),
      protocol: draft.protocol.body,
      createdAt: clock.now().toISOString(),
    });
    if (!report) {
      throw new Error('draft.answers is not a complete path through draft.protocol');
    }
    return report;
  }

  function showUrgentResult(report: SymptomReport, unsavedStopRules: StopRule[] = []): void {
    const stopRuleTexts = unsavedStopRules.map(
      rule => `${localizeText(rule.drugName)}: ${localizeText(rule.text)}`,
    );
    const advice = localizeText(report.concurrentSymptom?.advice ?? report.advice);
    const symptom = localizeText(report.title);
    const redFlagAnswer = findRedFlagAnswer(report);
    const result: UrgentResult = {
      sourceType: 'symptomReport',
      sourceId: reportId,
      summary: redFlagAnswer
        ? t('urgent.reportedWithSign', { symptom, sign: localizeText(redFlagAnswer.label) })
        : t('urgent.reported', { symptom }),
      advice: [advice, ...stopRuleTexts].join('\n'),
      isEmergency: requiresEmergencyServices(report),
    };
    haptics.playEffect('warning');
    navigation.dispatch(StackActions.replace('Urgent', result));
  }

  async function submitReport(draft: SymptomDraft): Promise<void> {
    const report = previewReport(draft);
    try {
      await enqueueOperation('symptom.report', createPayload(draft));
    } catch (error) {
      // A full disk must not withhold the advice to telephone. That screen says "not sent".
      if (report.action === 'selfcare') {
        throw error;
      }
      showUrgentResult(report, report.stopRules);
      return;
    }
    await attachments.enqueue();
    // A draft that cannot be deleted is harmless: it is not listed once its report exists.
    deleteDraft(reportId).catch(() => undefined);
    if (report.action === 'urgent') {
      showUrgentResult(report);
    } else {
      haptics.playEffect('success');
      navigation.dispatch(StackActions.replace('SymptomResult', { reportId }));
    }
  }

  return { previewReport, submitReport };
}
