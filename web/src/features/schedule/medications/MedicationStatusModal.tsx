import { Button, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  changeReasonSchema,
  formatDoseTimes,
  formatMedicationName,
  getReconciliationRange,
  planDoseTasks,
  type Medication,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { api, useApiMutation } from '../../../shared/api';
import { useFormat, useNow } from '../../../shared/format';
import { FormModal, useSchemaValidator } from '../../../shared/forms';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { getTreatmentActionUrl, type StatusAction } from '../treatmentActions';
import { DoseBlockWarnings } from './DoseBlockWarnings';
import { RecordedIntakesWarning } from './RecordedIntakesWarning';

const formSchema = z.object({ reason: changeReasonSchema });

interface MedicationStatusModalProps {
  action: StatusAction;
  medication: Medication;
  onClose: () => void;
}

/** The cycle kept counting during the hold, so the first dose may be days away. */
function FirstDoseText({ medication }: { medication: Medication }): ReactNode {
  const { t } = useTranslation('schedule');
  const { timeZone } = usePatientRecord().patient;
  const { formatDayTime } = useFormat(timeZone);
  const now = useNow();
  const firstDose = planDoseTasks(medication, getReconciliationRange(timeZone, now), timeZone).find(
    dose => dose.dueAt > now.toISOString(),
  );
  return (
    firstDose && (
      <Text fw={600}>
        {t('statusChange.resume.firstDose', { time: formatDayTime(firstDose.dueAt) })}
      </Text>
    )
  );
}

export function MedicationStatusModal({
  action,
  medication,
  onClose,
}: MedicationStatusModalProps): ReactNode {
  const { t } = useTranslation('schedule');
  const getDrugName = useDrugName();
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
      title={t(`statusChange.${action}.title`, {
        name: formatMedicationName({ ...medication, name: getDrugName(medication) }),
      })}
      submitLabel={t(`statusChange.${action}.submit`)}
      isDestructive={action === 'stop' || action === 'retract'}
      isDirty={form.isDirty()}
      isPending={mutation.isPending}
      onSubmit={form.onSubmit(values => mutation.mutate(values))}
      onClose={onClose}
    >
      <Text>
        {t(`statusChange.${action}.effect`, { dose: formatDoseTimes(medication, language) })}
      </Text>
      {action === 'resume' && (
        <>
          <FirstDoseText medication={medication} />
          <Button
            component={Link}
            to={getTreatmentActionUrl(patient.id, 'changeAndResume', medication.id)}
            variant="default"
            replace
            preventScrollReset
          >
            {t('actions.changeAndResume')}
          </Button>
          <DoseBlockWarnings medication={medication} />
        </>
      )}
      {action === 'retract' && <RecordedIntakesWarning medicationId={medication.id} />}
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
