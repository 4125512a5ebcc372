import { useForm, type UseFormReturnType } from '@mantine/form';
import { isApiError } from '@senda/api-client';
import { patientInputSchema, type PatientInput } from '@senda/domain';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../shared/api';
import { useSchemaValidator } from '../../../shared/forms';

export interface PatientForm {
  form: UseFormReturnType<PatientInput>;
  /** The server has warned that the record number is in use. Submitting again confirms it. */
  hasDuplicateWarning: boolean;
  isPending: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
}

interface PatientFormOptions<Result> {
  initialValues: PatientInput;
  save: (values: PatientInput, allowDuplicateRecordNumber: boolean) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function usePatientForm<Result>({
  initialValues,
  save,
  onSaved,
}: PatientFormOptions<Result>): PatientForm {
  const { t } = useTranslation();
  const form = useForm({
    initialValues,
    validate: useSchemaValidator(patientInputSchema, { phone: t('validation.phone') }),
  });
  const [duplicateRecordNumber, setDuplicateRecordNumber] = useState<string | null>(null);
  const saving = useApiMutation({
    mutationFn: async (values: PatientInput) => {
      try {
        return await save(values, values.recordNumber === duplicateRecordNumber);
      } catch (error) {
        if (!isApiError(error, 'record_number_duplicate')) {
          throw error;
        }
        return null;
      }
    },
    form,
    onSuccess: (result, values) =>
      result === null ? setDuplicateRecordNumber(values.recordNumber) : onSaved(result),
  });

  return {
    form,
    hasDuplicateWarning: form.values.recordNumber === duplicateRecordNumber,
    isPending: saving.isPending,
    onSubmit: form.onSubmit(values => saving.mutate(values)),
  };
}
