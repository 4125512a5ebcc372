import { zodResolver } from '@hookform/resolvers/zod';
import {
  appointmentInputSchema,
  MAX_APPOINTMENT_LOCATION_LENGTH,
  MAX_APPOINTMENT_TITLE_LENGTH,
  MAX_TASK_NOTES_LENGTH,
  type AppointmentInput,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScheduleZones } from '../../features/schedule/useScheduleZones';
import { useEnqueueOperation } from '../../features/sync/hooks';
import {
  Button,
  Card,
  DiscardSheet,
  FormDateField,
  FormTextField,
  FormTimeField,
  Screen,
  SegmentedControl,
  StackHeader,
  useDiscardGuard,
} from '../../shared/ui';
import { useAnswerFeedback } from './useAnswerFeedback';

interface AppointmentFormProps {
  heading: string;
  taskId: string;
  defaultValues: AppointmentInput;
}

export function AppointmentForm({
  heading,
  taskId,
  defaultValues,
}: AppointmentFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { isTravelling, home, homeCity } = useScheduleZones();
  const enqueueOperation = useEnqueueOperation();
  const reportAnswer = useAnswerFeedback();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues,
    resolver: zodResolver(appointmentInputSchema),
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const guard = useDiscardGuard(formState.isDirty);

  async function saveAppointment(appointment: AppointmentInput): Promise<void> {
    await enqueueOperation('appointment.save', { taskId, appointment });
    guard.allowLeaving();
    reportAnswer(
      t('appointment.savedToast', { date: home.formatDate(appointment.localDate, 'dayMonthLong') }),
    );
  }

  return (
    <Screen
      header={<StackHeader title={heading} />}
      footer={<Button label={t('appointment.save')} onPress={handleSubmit(saveAppointment)} />}
    >
      <SegmentedControl
        label={t('appointment.kind')}
        options={appointmentInputSchema.shape.kind.options.map(kind => ({
          value: kind,
          label: t(`kinds.${kind}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('appointment.title')}
          placeholder={t(`appointment.titleExamples.${kindField.value}`)}
          maxLength={MAX_APPOINTMENT_TITLE_LENGTH}
          returnKeyType="done"
        />
        <FormDateField control={control} name="localDate" label={t('appointment.date')} />
        <FormTimeField
          control={control}
          name="localTime"
          label={t('appointment.time')}
          hint={isTravelling ? t('appointment.timeZoneHint', { homeCity }) : undefined}
          invalidMessage={t('appointment.timeRequired')}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="location"
          label={t('appointment.location')}
          maxLength={MAX_APPOINTMENT_LOCATION_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('appointment.notes')}
          maxLength={MAX_TASK_NOTES_LENGTH}
          multiline
        />
      </Card>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
