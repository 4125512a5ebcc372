import { Group, NativeSelect, Radio, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCycles, needsFirstDose, type PrescriptionForm } from './prescriptionValues';

export function PeriodFields({
  form,
  today,
}: {
  form: PrescriptionForm;
  today: string;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const { doseTimes, endType } = form.values;
  const isCyclic = hasCycles(form.values);
  const firstDoseOptions = doseTimes
    .filter(({ time }) => time !== '')
    .map(({ key, time }) => ({ value: key, label: time }));

  return (
    <Stack gap="sm">
      <SimpleGrid cols={{ base: 2, md: 3 }} spacing="sm">
        <TextInput
          type="date"
          label={t(isCyclic ? 'form.cycleStartDate' : 'form.startDate')}
          {...form.getInputProps('startDate')}
        />
        {needsFirstDose(form.values, today) && (
          <NativeSelect
            label={t('form.firstDose')}
            data={[{ value: '', label: t('form.choose') }, ...firstDoseOptions]}
            {...form.getInputProps('firstDoseKey')}
          />
        )}
        {isCyclic && (
          <TextInput
            label={t('form.firstCycleNumber')}
            inputMode="numeric"
            {...form.getInputProps('firstCycleNumber')}
          />
        )}
      </SimpleGrid>
      <Radio.Group label={t('form.end')} {...form.getInputProps('endType')}>
        <Group gap="10px 20px" my={4}>
          <Radio value="date" label={t('form.endTypes.date')} />
          {isCyclic && <Radio value="cycles" label={t('form.endTypes.cycles')} />}
          <Radio value="open" label={t('form.endTypes.open')} />
        </Group>
      </Radio.Group>
      {endType === 'date' && (
        <TextInput
          type="date"
          label={t('form.endDate')}
          maw={260}
          {...form.getInputProps('endDate')}
        />
      )}
      {endType === 'cycles' && isCyclic && (
        <TextInput
          label={t('form.cycleCount')}
          inputMode="numeric"
          maw={260}
          {...form.getInputProps('cycleCount')}
        />
      )}
    </Stack>
  );
}
