import {
  ActionIcon,
  Button,
  Group,
  Input,
  NativeSelect,
  SegmentedControl,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  assignmentInputSchema,
  MAX_ASSIGNMENT_TIMES,
  recurrenceSchema,
  type Assignment,
  type Recurrence,
} from '@senda/domain';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation, useErrorMessage } from '../../../shared/api';
import { FormModal, useSchemaValidator } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import { usePatientRecord } from '../../patientRecord/usePatientRecord';
import { parseNumberField } from '../parseNumberField';
import { WeekdaysInput } from '../WeekdaysInput';
import { useAssignableItems } from './useAssignableItems';

const RECURRENCE_TYPES = recurrenceSchema.options.map(option => option.shape.type.value);

interface AssignmentValues {
  kind: Assignment['kind'];
  refId: string;
  recurrence: { type: Recurrence['type']; weekdays: string[]; intervalDays: string };
  timesOfDay: string[];
  startDate: string;
  endDate: string;
  notes: string;
}

interface AssignmentModalProps {
  initialKind: Assignment['kind'];
  onClose: () => void;
}

function toAssignmentInput(values: AssignmentValues): unknown {
  const { type, weekdays, intervalDays } = values.recurrence;
  return {
    ...values,
    recurrence: {
      type,
      weekdays: weekdays.map(Number),
      intervalDays: parseNumberField(intervalDays),
    },
    endDate: type === 'once' || values.endDate === '' ? null : values.endDate,
  };
}

export function AssignmentModal({ initialKind, onClose }: AssignmentModalProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { patient, today } = usePatientRecord();
  const { options, error } = useAssignableItems();
  const getErrorMessage = useErrorMessage();
  const validateInput = useSchemaValidator(assignmentInputSchema, {
    timesOfDay: t('form.invalid.times'),
    endDate: t('form.invalid.endDate'),
  });
  const form = useForm<AssignmentValues>({
    initialValues: {
      kind: initialKind,
      refId: '',
      recurrence: { type: 'once', weekdays: [], intervalDays: '7' },
      timesOfDay: ['10:00'],
      startDate: today,
      endDate: '',
      notes: '',
    },
    validate: values => ({
      ...(values.startDate < today && { startDate: t('assignments.pastDate') }),
      ...validateInput(toAssignmentInput(values)),
    }),
  });
  const mutation = useApiMutation({
    mutationFn: (values: AssignmentValues) =>
      api.post('/patients/{patientId}/assignments', {
        params: { patientId: patient.id },
        body: assignmentInputSchema.parse(toAssignmentInput(values)),
      }),
    successMessage: t('assignments.saved'),
    form,
    onSuccess: onClose,
  });
  const { kind, recurrence, timesOfDay } = form.values;
  const isOnce = recurrence.type === 'once';

  return (
    <FormModal
      title={t('assignments.newTitle')}
      submitLabel={t('assignments.assign')}
      size={560}
      isDirty={form.isDirty()}
      isPending={mutation.isPending}
      onSubmit={form.onSubmit(values => mutation.mutate(values))}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label={t('assignments.kind')}
        data={assignmentInputSchema.shape.kind.options.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={kind}
        onChange={nextKind => form.setValues({ kind: nextKind, refId: '' })}
      />
      {kind === 'questionnaire' && error && (
        <Banner tone="warning">{getErrorMessage(error)}</Banner>
      )}
      <SimpleGrid cols={2} spacing="sm">
        <NativeSelect
          label={t('assignments.item')}
          data={[{ value: '', label: t('form.choose') }, ...options[kind]]}
          {...form.getInputProps('refId')}
        />
        <NativeSelect
          label={t('assignments.recurrence')}
          data={RECURRENCE_TYPES.map(value => ({
            value,
            label: t(`assignments.recurrences.${value}`),
          }))}
          {...form.getInputProps('recurrence.type')}
        />
      </SimpleGrid>
      {recurrence.type === 'weekdays' && (
        <WeekdaysInput label={t('form.weekdays')} {...form.getInputProps('recurrence.weekdays')} />
      )}
      {recurrence.type === 'interval' && (
        <TextInput
          label={t('assignments.intervalDays')}
          inputMode="numeric"
          {...form.getInputProps('recurrence.intervalDays')}
        />
      )}
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          type="date"
          label={t(isOnce ? 'appointments.date' : 'form.startDate')}
          min={today}
          {...form.getInputProps('startDate')}
        />
        {!isOnce && (
          <TextInput
            type="date"
            label={t('assignments.endDate')}
            {...form.getInputProps('endDate')}
          />
        )}
      </SimpleGrid>
      <Input.Wrapper
        label={t('assignments.times')}
        labelElement="div"
        error={form.errors.timesOfDay}
      >
        <Group gap="xs" align="flex-start" mb={4}>
          {timesOfDay.map((_, index) => (
            <Group key={index} gap={0} align="flex-start">
              <TextInput
                type="time"
                aria-label={t('assignments.time', { number: index + 1 })}
                {...form.getInputProps(`timesOfDay.${index}`)}
              />
              {timesOfDay.length > 1 && (
                <ActionIcon
                  aria-label={t('assignments.removeTime', { number: index + 1 })}
                  onClick={() => form.removeListItem('timesOfDay', index)}
                >
                  <X size={18} />
                </ActionIcon>
              )}
            </Group>
          ))}
          {timesOfDay.length < MAX_ASSIGNMENT_TIMES && (
            <Button
              variant="light"
              leftSection={<Plus size={16} />}
              onClick={() => form.insertListItem('timesOfDay', '')}
            >
              {t('form.addTime')}
            </Button>
          )}
        </Group>
      </Input.Wrapper>
      <TextInput label={t('form.notes')} {...form.getInputProps('notes')} />
    </FormModal>
  );
}
