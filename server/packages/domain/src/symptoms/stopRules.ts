import type { LocalizedText } from '../common';
import type { StopRule, SymptomReport } from './reportSchemas';

/** Group key of the reports whose stop rules are in force. */
export const ACTIVE_STOP_RULE_GROUP = 'activeStopRule';

export interface ActiveStopRule extends StopRule {
  reportId: string;
  symptomTitle: LocalizedText;
}

/** A retraction does not lift a stop rule: only a professional's decision does. */
export function hasActiveStopRule(report: Pick<SymptomReport, 'status' | 'stopRules'>): boolean {
  return report.status !== 'closed' && report.stopRules.length > 0;
}

/** Returns one rule for each stopped drug, from its most recent report. */
export function findActiveStopRules(reports: readonly SymptomReport[]): ActiveStopRule[] {
  const ruleByDrugId = new Map<string, ActiveStopRule>();
  const activeReports = reports
    .filter(hasActiveStopRule)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  for (const report of activeReports) {
    for (const rule of report.stopRules) {
      ruleByDrugId.set(rule.drugId, {
        ...rule,
        reportId: report.id,
        symptomTitle: report.title,
      });
    }
  }
  return [...ruleByDrugId.values()];
}
