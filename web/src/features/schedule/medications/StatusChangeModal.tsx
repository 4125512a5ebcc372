import { Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  changeReasonSchema,
  formatDoseTimes,
  formatMedicationName,
  type Medication,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, useApiMutation } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { FormModal, useSchemaValidator } from '../../../shared/forms';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import type { StatusAction } from '../treatmentActions';

const formSchema = z.object({ reason: changeReasonSchema });

interface StatusChangeModalProps {
  action: StatusAction;
  medication: Medication;
  onClose: () => void;
}

export function StatusChangeModal({
  action,
  medication,
  onClose,
}: StatusChangeModalProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient } = usePatientRecord();
  const { language } = useFormat();
  const form = useForm({ initialValues: { reason: '' }, validate: useSchemaValidator(formSchema) });
  const mutation = useApiMutation({
    mutationFn: (body: { reason: string }) =>
      api.post(`/patients/{patientId}/medications/{medicationId}/${action}`, {
        params: { patientId: patient.id, medicationId: medication.id },
        body,
      }),
    successMessage: t(`statusChange.${action}.saved`),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(`statusChange.${action}.title`, { name: formatMedicationName(medication) })}
      submitLabel={t(`statusChange.${action}.submit`)}
      isDestructive={action === 'stop'}
      isDirty={form.isDirty()}
      isPending={mutation.isPending}
      onSubmit={form.onSubmit(values => mutation.mutate(values))}
      onClose={onClose}
    >
      <Text>
        {t(`statusChange.${action}.effect`, { dose: formatDoseTimes(medication, language) })}
      </Text>
      <Textarea
        label={t('form.reason')}
        description={t('form.reasonHint')}
        rows={3}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
