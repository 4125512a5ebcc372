import { MAX_MEDICATION_NOTES_LENGTH } from '@senda/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  drugFormValuesSchema,
  type DrugFormControl,
  type DrugFormValues,
} from '../../../features/medications/drugFormValues';
import { Card, DateField, FormTextField } from '../../../shared/ui';
import { MedicationSummary } from '../MedicationSummary';

interface ReviewStepProps {
  control: DrugFormControl;
  values: DrugFormValues;
}

export function ReviewStep({ control, values }: ReviewStepProps): ReactElement {
  const { t } = useTranslation('medications');
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  // The summary shows the earlier steps, so an error in this one must not hide it.
  const medication = drugFormValuesSchema.safeParse({ ...values, endDate: null, notes: '' }).data;
  return (
    <>
      {medication && (
        <Card>
          <MedicationSummary medication={medication} />
        </Card>
      )}
      <Card>
        <DateField
          label={t('form.review.startDate')}
          value={values.startDate}
          onChange={startDate.field.onChange}
        />
        <DateField
          label={t('form.review.endDate')}
          value={values.endDate}
          placeholder={t('form.review.noEndDate')}
          minimumDate={values.startDate}
          error={endDate.fieldState.error && t('form.review.invalidEndDate')}
          onChange={endDate.field.onChange}
          onClear={() => endDate.field.onChange(null)}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('form.review.notes')}
          placeholder={t('form.review.notesExample')}
          maxLength={MAX_MEDICATION_NOTES_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}
