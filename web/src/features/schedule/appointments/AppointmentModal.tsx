import { SegmentedControl, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  appointmentInputSchema,
  getTimeZoneCity,
  type AppointmentInput,
  type Task,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../../shared/api';
import { getLanguage } from '../../../shared/format';
import { FormModal, useSchemaValidator } from '../../../shared/forms';
import { useCentre } from '../../../shared/session';
import { Banner } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';

const EMPTY_APPOINTMENT: AppointmentInput = {
  kind: 'appointment',
  title: '',
  localDate: '',
  localTime: '',
  location: '',
  notes: '',
};

interface AppointmentModalProps {
  /** Null for a new appointment. */
  task: Task | null;
  onClose: () => void;
}

export function AppointmentModal({ task, onClose }: AppointmentModalProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { id: patientId, timeZone } = usePatientRecord().patient;
  const centre = useCentre();
  const form = useForm({
    initialValues: task ? appointmentInputSchema.parse(task) : EMPTY_APPOINTMENT,
    validate: useSchemaValidator(appointmentInputSchema),
  });
  const mutation = useApiMutation({
    mutationFn: (body: AppointmentInput) =>
      task
        ? api.put('/patients/{patientId}/appointments/{taskId}', {
            params: { patientId, taskId: task.id },
            body,
          })
        : api.post('/patients/{patientId}/appointments', { params: { patientId }, body }),
    successMessage: t('appointments.saved'),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t(task ? 'appointments.editTitle' : 'appointments.newTitle')}
      submitLabel={t('common:actions.save')}
      isDirty={form.isDirty()}
      isPending={mutation.isPending}
      onSubmit={form.onSubmit(values => mutation.mutate(values))}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label={t('appointments.kind')}
        data={appointmentInputSchema.shape.kind.options.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={form.values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
      <TextInput label={t('appointments.title')} data-autofocus {...form.getInputProps('title')} />
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          type="date"
          label={t('appointments.date')}
          {...form.getInputProps('localDate')}
        />
        <TextInput type="time" label={t('form.time')} {...form.getInputProps('localTime')} />
      </SimpleGrid>
      {timeZone !== centre.timeZone && (
        <Banner tone="warning">
          {t('appointments.timeZone', { city: getTimeZoneCity(timeZone, getLanguage()) })}
        </Banner>
      )}
      <TextInput label={t('appointments.location')} {...form.getInputProps('location')} />
      <Textarea label={t('form.notes')} rows={2} {...form.getInputProps('notes')} />
    </FormModal>
  );
}
