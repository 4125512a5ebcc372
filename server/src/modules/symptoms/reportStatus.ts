import {
  findActiveStopRules,
  getLocalDate,
  getMedicationPhase,
  isMedicationCurrent,
  type ActiveStopRule,
  type SymptomClosure,
} from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import { holdMedication } from '../schedule/prescriptions';
import { listMedications } from '../schedule/queries';
import type { PatientWrite } from '../sync/patientWrite';
import { getSymptomReport, listSymptomReports } from './queries';

interface Author {
  name: string;
}

interface ReportClosure extends SymptomClosure {
  reportIds: string[];
  professional: Author;
}

export async function requireUnclosedReport(write: PatientWrite, reportId: string): Promise<void> {
  const report = await getSymptomReport(write.transaction, write.patient.id, reportId);
  if (report.status === 'closed') {
    throw new ApiError(409, 'symptom_report_closed', 'The report is already closed', 'reportId');
  }
}

/** An empty `teamNote` keeps the note that the patient already has. */
export async function reviewSymptomReport(
  write: PatientWrite,
  reportId: string,
  professional: Author,
  teamNote?: string,
): Promise<void> {
  await requireUnclosedReport(write, reportId);
  await write.transaction.symptomReport.update({
    where: { id: reportId },
    data: {
      version: write.version,
      reviewedAt: write.now,
      reviewedByName: professional.name,
      teamNote: teamNote || undefined,
    },
  });
}

async function holdStoppedDrugs(
  write: PatientWrite,
  stopRules: ActiveStopRule[],
  professional: Author,
): Promise<void> {
  const { transaction, patient, now } = write;
  const today = getLocalDate(now, patient.timeZone);
  for (const medication of await listMedications(transaction, patient.id)) {
    const stopRule = stopRules.find(rule => rule.drugId === medication.drugId);
    if (!stopRule || medication.status === 'held' || !isMedicationCurrent(medication, today)) {
      continue;
    }
    // Skipping it would lift the warning and leave its reminders running.
    if (medication.origin !== 'prescribed') {
      throw new ApiError(
        409,
        'stop_rule_drug_not_prescribed',
        'A medication that the patient added cannot be held',
        'stopRuleDecision',
      );
    }
    const reason = stopRule.symptomTitle[patient.language];
    await holdMedication(write, medication.id, { reason, professional });
  }
}

/** The patient reads the decision, so it must not say to continue a drug that is held or stopped. */
async function requireContinuableDrug(
  { transaction, patient, now }: PatientWrite,
  stopRules: ActiveStopRule[],
): Promise<void> {
  const today = getLocalDate(now, patient.timeZone);
  const phases = (await listMedications(transaction, patient.id))
    .filter(medication => stopRules.some(rule => rule.drugId === medication.drugId))
    .map(medication => getMedicationPhase(medication, today))
    .filter(phase => phase !== 'finished');
  if (phases.length > 0 && phases.every(phase => phase === 'held' || phase === 'stopped')) {
    throw new ApiError(
      409,
      'stop_rule_drug_withheld',
      'stopRuleDecision cannot be continue for a held or stopped medication',
      'stopRuleDecision',
    );
  }
}

/**
 * Closes those of `reportIds` that are not closed yet. The hold shares the transaction that lifts
 * the stop rule, so no phone can sync the one without the other.
 */
export async function closeSymptomReports(
  write: PatientWrite,
  closure: ReportClosure,
): Promise<void> {
  const { transaction, patient, version, now } = write;
  const { reportIds, professional, stopRuleDecision, teamNote } = closure;
  const reports = await listSymptomReports(transaction, {
    patientId: patient.id,
    id: { in: reportIds },
    closedAt: null,
  });
  const stopRules = findActiveStopRules(reports);
  if (stopRules.length > 0 && !stopRuleDecision) {
    throw new ApiError(
      422,
      'stop_rule_decision_required',
      'A report with a stop rule requires stopRuleDecision',
      'stopRuleDecision',
    );
  }
  if (stopRuleDecision === 'continue') {
    await requireContinuableDrug(write, stopRules);
  }
  if (stopRuleDecision === 'hold') {
    await holdStoppedDrugs(write, stopRules, professional);
  }
  for (const report of reports) {
    await transaction.symptomReport.update({
      where: { id: report.id },
      data: {
        version,
        reviewedAt: report.reviewedAt ?? now,
        reviewedByName: report.reviewedByName ?? professional.name,
        closedAt: now,
        closedByName: professional.name,
        teamNote: teamNote || undefined,
        stopRuleDecision: report.stopRules.length > 0 ? stopRuleDecision : null,
      },
    });
  }
}
