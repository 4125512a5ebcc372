import {
  Chip,
  Divider,
  Group,
  Input,
  NativeSelect,
  Select,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import {
  centreSettingsInputSchema,
  ISO_WEEKDAYS,
  LANGUAGES,
  languageSchema,
  MINUTE_MS,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { api } from '../../../shared/api';
import { formatTimeZone, useFormat } from '../../../shared/format';
import { useSchemaValidator } from '../../../shared/forms';
import { SettingsForm, type SectionProps } from './SettingsForm';

const DUE_MINUTE_OPTIONS = {
  redAlertDueMinutes: [10, 15, 30, 60, 120],
  amberAlertDueMinutes: [120, 240, 480, 720, 1440],
};

const contactSchema = centreSettingsInputSchema.omit({
  emergencyInstructions: true,
  isTotpRequired: true,
});
type ContactValues = z.infer<typeof contactSchema>;

interface FieldsProps {
  form: UseFormReturnType<ContactValues>;
}

export function ContactForm(props: SectionProps): ReactNode {
  const { t } = useTranslation(['centre', 'common']);
  const form = useForm<ContactValues>({
    initialValues: props.settings,
    validate: useSchemaValidator(contactSchema, {
      urgentPhone: t('common:validation.phone'),
      emergencyPhone: t('common:validation.phone'),
      'teamHours.closesAt': t('contact.closesTooEarly'),
    }),
  });
  const timeZones = [...new Set([...Intl.supportedValuesOf('timeZone'), props.settings.timeZone])];

  return (
    <SettingsForm
      {...props}
      form={form}
      save={values => api.patch('/centre/settings', { body: contactSchema.parse(values) })}
    >
      <TextInput label={t('contact.name')} required {...form.getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('contact.urgentPhone')}
          description={t('contact.urgentPhoneHint')}
          required
          type="tel"
          {...form.getInputProps('urgentPhone')}
        />
        <TextInput
          label={t('contact.emergencyPhone')}
          description={t('contact.emergencyPhoneHint')}
          required
          type="tel"
          {...form.getInputProps('emergencyPhone')}
        />
        <Select
          label={t('contact.timeZone')}
          searchable
          allowDeselect={false}
          limit={50}
          data={timeZones.map(value => ({ value, label: formatTimeZone(value) }))}
          {...form.getInputProps('timeZone')}
        />
        <NativeSelect
          label={t('contact.mainLanguage')}
          data={LANGUAGES.map(value => ({ value, label: t(`common:language.${value}`) }))}
          value={form.values.languages[0]}
          onChange={event =>
            form.setFieldValue('languages', [
              ...new Set([languageSchema.parse(event.currentTarget.value), ...LANGUAGES]),
            ])
          }
        />
      </SimpleGrid>
      <Divider my={4} />
      <TeamHoursFields form={form} />
      <Divider my={4} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DueTimeField form={form} field="redAlertDueMinutes" />
        <DueTimeField form={form} field="amberAlertDueMinutes" />
      </SimpleGrid>
    </SettingsForm>
  );
}

function TeamHoursFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation('centre');
  const { formatWeekday } = useFormat();

  return (
    <>
      <Input.Wrapper
        labelElement="div"
        label={t('contact.weekdays')}
        description={t('contact.weekdaysHint')}
        error={form.errors['teamHours.weekdays']}
      >
        <Chip.Group
          multiple
          value={form.values.teamHours.weekdays.map(String)}
          onChange={weekdays =>
            form.setFieldValue('teamHours.weekdays', weekdays.toSorted().map(Number))
          }
        >
          <Group role="group" aria-label={t('contact.weekdays')} gap="xs" my="xs">
            {ISO_WEEKDAYS.map(weekday => (
              <Chip key={weekday} value={String(weekday)}>
                {formatWeekday(weekday)}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Input.Wrapper>
      <SimpleGrid cols={2}>
        <TextInput
          label={t('contact.opensAt')}
          type="time"
          {...form.getInputProps('teamHours.opensAt')}
        />
        <TextInput
          label={t('contact.closesAt')}
          type="time"
          {...form.getInputProps('teamHours.closesAt')}
        />
      </SimpleGrid>
    </>
  );
}

function DueTimeField({
  form,
  field,
}: FieldsProps & { field: keyof typeof DUE_MINUTE_OPTIONS }): ReactNode {
  const { t } = useTranslation('centre');
  const { formatDuration } = useFormat();
  const options = [...new Set([...DUE_MINUTE_OPTIONS[field], form.values[field]])];

  return (
    <NativeSelect
      label={t(`contact.${field}`)}
      data={options.map(minutes => ({
        value: String(minutes),
        label: formatDuration(minutes * MINUTE_MS),
      }))}
      value={form.values[field]}
      onChange={event => form.setFieldValue(field, Number(event.currentTarget.value))}
    />
  );
}
