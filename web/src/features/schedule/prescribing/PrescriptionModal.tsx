import { Divider, Grid, Stack, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  findDrug,
  findInteractions,
  listInteractionSubjects,
  medicationInputSchema,
  type DrugCatalog,
  type Medication,
  type Task,
} from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../../shared/api';
import { useNow } from '../../../shared/format';
import { FormModal, useSchemaValidator } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import { InteractionWarnings } from '../../drugs/InteractionWarnings';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { DoseBlockWarnings } from '../medications/DoseBlockWarnings';
import { DoseTimeFields } from './DoseTimeFields';
import { DrugFields, listStrengths } from './DrugFields';
import { PeriodFields } from './PeriodFields';
import {
  createEmptyValues,
  requiredAnswersSchema,
  toMedicationInput,
  toPrescriptionValues,
  toRequiredAnswers,
  type PrescriptionForm,
  type PrescriptionValues,
} from './prescriptionValues';
import { PreviewPanel } from './PreviewPanel';
import { previewPrescription, UNSAVED_MEDICATION_ID } from './previewPrescription';
import { RegimenFields } from './RegimenFields';

export const PRESCRIPTION_MODAL_WIDTH = 1140;

interface PrescriptionModalProps {
  /** The prescription to change, with its recent and future tasks; null for a new one. */
  stored: { medication: Medication; tasks: Task[] } | null;
  /** All of the patient's medications, for the interaction check. */
  medications: Medication[];
  catalog: DrugCatalog;
  endsHold: boolean;
  onClose: () => void;
}

function usePrescriptionForm(medication: Medication | undefined, today: string): PrescriptionForm {
  const { t } = useTranslation('schedule');
  const validateAnswers = useSchemaValidator(requiredAnswersSchema);
  const validateInput = useSchemaValidator(medicationInputSchema, {
    'regimen.type': t('form.invalid.pattern'),
    'regimen.doseDays': t('form.invalid.doseDays'),
    doseTimes: t('form.invalid.times'),
    endDate: t('form.invalid.endDate'),
  });
  const [initialValues] = useState(() =>
    medication ? toPrescriptionValues(medication) : createEmptyValues(today),
  );
  return useForm({
    initialValues,
    validate: values => ({
      ...validateInput(toMedicationInput(values)),
      ...validateAnswers(toRequiredAnswers(values, { today, isChange: medication !== undefined })),
    }),
  });
}

export function PrescriptionModal({
  stored,
  medications,
  catalog,
  endsHold,
  onClose,
}: PrescriptionModalProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today } = usePatientRecord();
  const { id: patientId, timeZone } = patient;
  const now = useNow();
  // The form edits the version that it opened with, even if a colleague saves another meanwhile.
  const [openedMedication] = useState(stored?.medication);
  const form = usePrescriptionForm(openedMedication, today);
  const changeMode = endsHold ? 'changeAndResume' : 'change';
  const mode = stored ? changeMode : 'prescribe';

  function savePrescription(values: PrescriptionValues): Promise<Medication> {
    const medication = medicationInputSchema.parse(toMedicationInput(values));
    if (!openedMedication) {
      return api.post('/patients/{patientId}/medications', {
        params: { patientId },
        body: medication,
      });
    }
    return api.put('/patients/{patientId}/medications/{medicationId}', {
      params: { patientId, medicationId: openedMedication.id },
      body: {
        medication,
        reason: values.reason,
        expectedRevision: openedMedication.revision,
        endsHold,
      },
    });
  }

  const mutation = useApiMutation({
    mutationFn: savePrescription,
    successMessage: t(`form.${mode}.saved`),
    form,
    onSuccess: onClose,
  });
  const isOutdated =
    !mutation.isPending &&
    !mutation.isSuccess &&
    stored?.medication.revision !== openedMedication?.revision;

  const { drugId, name } = form.values;
  const { data: input } = medicationInputSchema.safeParse(toMedicationInput(form.values));
  const preview = input ? previewPrescription(input, { stored, timeZone, now }) : null;
  const check = findInteractions(
    catalog,
    {
      id: openedMedication?.id ?? UNSAVED_MEDICATION_ID,
      drugId,
      name,
      startDate: input?.startDate ?? today,
      endDate: input?.endDate ?? null,
    },
    listInteractionSubjects(medications, timeZone),
    today,
  );

  return (
    <FormModal
      title={t(`form.${mode}.title`, { patientName: patient.name })}
      submitLabel={t(`form.${mode}.submit`)}
      size={PRESCRIPTION_MODAL_WIDTH}
      isDirty={form.isDirty()}
      isPending={mutation.isPending}
      isDestructive={check.interactions.some(({ level }) => level === 'red')}
      isSubmitDisabled={isOutdated}
      onSubmit={form.onSubmit(
        values => mutation.mutate(values),
        errors =>
          form.getInputNode(Object.keys(errors)[0] ?? '')?.scrollIntoView({ block: 'center' }),
      )}
      onClose={onClose}
    >
      {isOutdated && <Banner tone="warning">{t('errors.medication_outdated')}</Banner>}
      <Grid gap="xl">
        <Grid.Col span={{ base: 12, sm: 6, md: 7 }}>
          <Stack gap="md">
            <DrugFields form={form} catalog={catalog} isDrugLocked={stored !== null} />
            <RegimenFields form={form} />
            {form.values.regimen.type !== 'asNeeded' && (
              <DoseTimeFields
                form={form}
                strengths={listStrengths(findDrug(catalog, form.values))}
              />
            )}
            <Divider />
            <PeriodFields form={form} today={today} />
            <Textarea label={t('form.notes')} rows={1} {...form.getInputProps('notes')} />
            {stored && (
              <Textarea
                label={t('form.reason')}
                description={t('form.reasonHint')}
                rows={2}
                {...form.getInputProps('reason')}
              />
            )}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm: 6, md: 5 }}>
          <Stack gap="sm">
            {patient.allergies && (
              <Banner tone="neutral">
                {t('form.allergies', { allergies: patient.allergies })}
              </Banner>
            )}
            {(drugId !== null || input) && <InteractionWarnings check={check} />}
            {stored?.medication.status === 'held' && !endsHold && (
              <Banner tone="warning">{t('form.staysHeld')}</Banner>
            )}
            <DoseBlockWarnings medication={{ drugId, name }} />
            <PreviewPanel preview={preview} />
          </Stack>
        </Grid.Col>
      </Grid>
    </FormModal>
  );
}
