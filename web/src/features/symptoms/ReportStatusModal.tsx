import { useForm } from '@mantine/form';
import { symptomClosureSchema, type SymptomClosure, type SymptomReport } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { StopRuleDecisionInput, TeamNoteInput } from './ReportClosureFields';

const PATHS = {
  review: '/patients/{patientId}/symptom-reports/{reportId}/review',
  closure: '/patients/{patientId}/symptom-reports/{reportId}/close',
} as const;

const closureWithDecisionSchema = symptomClosureSchema.required({ stopRuleDecision: true });

export type StatusChange = keyof typeof PATHS;

interface ReportStatusModalProps {
  change: StatusChange;
  report: SymptomReport;
  patientId: string;
  onClose: () => void;
}

export function ReportStatusModal({
  change,
  report,
  patientId,
  onClose,
}: ReportStatusModalProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const needsDecision = change === 'closure' && report.stopRules.length > 0;
  const form = useForm<SymptomClosure>({
    initialValues: { teamNote: report.teamNote ?? '' },
    validate: useSchemaValidator(needsDecision ? closureWithDecisionSchema : symptomClosureSchema),
  });
  const saving = useApiMutation({
    mutationFn: (body: SymptomClosure) =>
      api.post(PATHS[change], { params: { patientId, reportId: report.id }, body }),
    successMessage: t(`${change}.done`),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(`${change}.action`)}
      submitLabel={t(`${change}.action`)}
      isDirty={form.isDirty()}
      isPending={saving.isPending}
      onSubmit={form.onSubmit(values => saving.mutate(values))}
      onClose={onClose}
    >
      {needsDecision && (
        <StopRuleDecisionInput
          drugNames={report.stopRules.map(rule => rule.drugName)}
          {...form.getInputProps('stopRuleDecision')}
        />
      )}
      <TeamNoteInput data-autofocus {...form.getInputProps('teamNote')} />
    </FormModal>
  );
}
