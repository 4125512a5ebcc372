import { NumberInput, Select, SimpleGrid, Stack, Switch, TextInput } from '@mantine/core';
import { symptomIconSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';
import { SYMPTOM_ICONS } from '../symptomAppearance';

export function GeneralFields({ form }: ContentFieldsProps<'symptomProtocol'>): ReactNode {
  const { t } = useTranslation('symptoms');
  const Icon = SYMPTOM_ICONS[form.values.icon];

  return (
    <SectionCard title={t('editor.sections.general')}>
      <Stack>
        <LocalizedTextInput label={t('editor.general.title')} {...form.getInputProps('title')} />
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xs">
          <Select
            label={t('editor.general.icon')}
            leftSection={<Icon size={18} />}
            allowDeselect={false}
            data={symptomIconSchema.options.map(value => ({
              value,
              label: t(`editor.icons.${value}`),
            }))}
            {...form.getInputProps('icon')}
          />
          <NumberInput
            label={t('editor.general.sortOrder')}
            allowDecimal={false}
            allowNegative={false}
            hideControls
            {...form.getInputProps('sortOrder')}
          />
        </SimpleGrid>
        <TextInput
          label={t('editor.general.gradingSource')}
          description={t('editor.general.gradingSourceHint')}
          {...form.getInputProps('gradingSource')}
        />
        <Switch
          label={t('editor.general.isNoteRequired')}
          {...form.getInputProps('isNoteRequired', { type: 'checkbox' })}
        />
      </Stack>
    </SectionCard>
  );
}
