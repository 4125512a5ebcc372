import { MAX_ATTACHMENTS_PER_RECORD } from '../attachments';
import { DAY_MS } from '../common';
import { evaluateSymptomAnswers, type TriageDrug } from './evaluation';
import type { SymptomProtocol } from './protocolSchemas';
import type { SymptomReport, SymptomReportPayload } from './reportSchemas';

export interface SymptomReportInput {
  payload: SymptomReportPayload;
  /** The version that `payload.protocolVersion` names. */
  protocol: SymptomProtocol;
  drugs: readonly TriageDrug[];
  /** Must include the patient's reports in `getConcurrentSymptomRange(createdAt)`. */
  otherReports: readonly SymptomReport[];
  createdAt: string;
}

/** Extends both ways, because a report written offline can arrive after a later one. */
export function getConcurrentSymptomRange(createdAt: string): { from: string; to: string } {
  const createdAtMs = Date.parse(createdAt);
  return {
    from: new Date(createdAtMs - DAY_MS).toISOString(),
    to: new Date(createdAtMs + DAY_MS).toISOString(),
  };
}

function findConcurrentAmberReport(input: SymptomReportInput): SymptomReport | undefined {
  const { from, to } = getConcurrentSymptomRange(input.createdAt);
  return input.otherReports.find(
    report =>
      report.action === 'contact24h' &&
      report.category !== input.payload.category &&
      report.retractedAt === null &&
      report.createdAt >= from &&
      report.createdAt <= to,
  );
}

/** Builds the same report on the phone and the server. Returns null for an incomplete path. */
export function createSymptomReport(input: SymptomReportInput): SymptomReport | null {
  const { payload, protocol } = input;
  const evaluation = evaluateSymptomAnswers(protocol, payload.answers, input.drugs);
  if (!evaluation) {
    return null;
  }
  const concurrentReport =
    evaluation.action === 'contact24h' ? findConcurrentAmberReport(input) : undefined;
  return {
    ...evaluation,
    id: payload.reportId,
    category: payload.category,
    protocolVersion: payload.protocolVersion,
    title: protocol.title,
    icon: protocol.icon,
    displayedAction: payload.displayedAction,
    concurrentSymptom: concurrentReport
      ? {
          reportId: concurrentReport.id,
          title: concurrentReport.title,
          advice: protocol.concurrentSymptomAdvice,
        }
      : null,
    note: payload.note,
    attachmentIds: payload.attachmentIds,
    status: 'open',
    createdAt: input.createdAt,
    receivedAt: null,
    isTimeUncertain: false,
    reviewedAt: null,
    reviewedByName: null,
    closedAt: null,
    closedByName: null,
    teamNote: null,
    stopRuleDecision: null,
    retractedAt: null,
  };
}

/** Returns null when the result would exceed `MAX_ATTACHMENTS_PER_RECORD`. */
export function mergeSymptomAttachmentIds(
  currentIds: readonly string[],
  addedIds: readonly string[],
): string[] | null {
  const attachmentIds = [...new Set([...currentIds, ...addedIds])];
  return attachmentIds.length <= MAX_ATTACHMENTS_PER_RECORD ? attachmentIds : null;
}

export function requiresImmediateCall(
  report: Pick<SymptomReport, 'action' | 'concurrentSymptom'>,
): boolean {
  return report.action === 'urgent' || report.concurrentSymptom !== null;
}
