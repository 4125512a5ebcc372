import { zodResolver } from '@hookform/resolvers/zod';
import { alertClosureSchema, type AlertClosure } from '@senda/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Alert } from './alerts';

/** Neither the outcome nor the stop-rule decision is preselected. */
export function useAlertClosureForm(alert: Alert): UseFormReturn<AlertClosure> {
  const schema = alertClosureSchema.refine(
    closure => alert.stopRuleDrugNames.length === 0 || closure.stopRuleDecision !== undefined,
    // `when` reports the missing decision together with the errors of the other fields.
    { path: ['stopRuleDecision'], when: () => true },
  );
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      note: '',
      teamNote: '',
      pausesFollowUp: true,
      occurrenceCount: alert.occurrences.length,
    },
  });
}
