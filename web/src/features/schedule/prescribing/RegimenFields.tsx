import { Group, Radio, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { getDoseUnitName, REGIMEN_TYPES } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { WeekdaysInput } from '../WeekdaysInput';
import type { PrescriptionForm } from './prescriptionValues';

export function RegimenFields({ form }: { form: PrescriptionForm }): ReactNode {
  const { t } = useTranslation('schedule');
  const { language } = useFormat();
  const { type } = form.values.regimen;
  const unit = getDoseUnitName(form.values.form, 2, language);

  return (
    <Stack gap="sm">
      <Radio.Group label={t('form.pattern')} {...form.getInputProps('regimen.type')}>
        <Group gap="10px 20px" my={4}>
          {REGIMEN_TYPES.map(value => (
            <Radio key={value} value={value} label={t(`form.patterns.${value}`)} />
          ))}
        </Group>
      </Radio.Group>
      {type === 'onOff' && (
        <SimpleGrid cols={2} spacing="sm">
          <TextInput
            label={t('form.daysOn')}
            inputMode="numeric"
            {...form.getInputProps('regimen.daysOn')}
          />
          <TextInput
            label={t('form.daysOff')}
            inputMode="numeric"
            {...form.getInputProps('regimen.daysOff')}
          />
        </SimpleGrid>
      )}
      {type === 'cycleDays' && (
        <SimpleGrid cols={2} spacing="sm">
          <TextInput
            label={t('form.doseDays')}
            placeholder={t('form.doseDaysPlaceholder')}
            {...form.getInputProps('regimen.doseDays')}
          />
          <TextInput
            label={t('form.lengthDays')}
            inputMode="numeric"
            {...form.getInputProps('regimen.lengthDays')}
          />
        </SimpleGrid>
      )}
      {type === 'weekdays' && (
        <WeekdaysInput label={t('form.weekdays')} {...form.getInputProps('regimen.weekdays')} />
      )}
      {type === 'asNeeded' && (
        <SimpleGrid cols={2} spacing="sm">
          <TextInput
            label={t('form.quantity', { unit })}
            inputMode="decimal"
            {...form.getInputProps('regimen.quantity')}
          />
          <TextInput
            label={t('form.maxPerDay')}
            inputMode="numeric"
            {...form.getInputProps('regimen.maxPerDay')}
          />
        </SimpleGrid>
      )}
    </Stack>
  );
}
