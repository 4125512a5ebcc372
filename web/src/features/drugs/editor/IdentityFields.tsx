import { Select, SimpleGrid, Stack, TagsInput, Text, TextInput } from '@mantine/core';
import { drugCategorySchema, MAX_DRUG_ALIAS_COUNT, MAX_DRUG_NAME_LENGTH } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';

export function IdentityFields({ form }: ContentFieldsProps<'drug'>): ReactNode {
  const { t } = useTranslation('drugs');
  const { formatDate } = useFormat();
  const { sourceLabel } = form.values;

  return (
    <SectionCard title={t('sections.identity')} description={t('hints.identity')}>
      <Stack>
        <LocalizedTextInput
          label={t('fields.name')}
          maxLength={MAX_DRUG_NAME_LENGTH}
          {...form.getInputProps('name')}
        />
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <TextInput
            label={t('fields.activeIngredient')}
            description={t('hints.activeIngredient')}
            maxLength={MAX_DRUG_NAME_LENGTH}
            {...form.getInputProps('activeIngredient')}
          />
          <Select
            label={t('fields.category')}
            description={t('hints.category')}
            allowDeselect={false}
            data={drugCategorySchema.options.map(value => ({
              value,
              label: t(`categories.${value}`),
            }))}
            {...form.getInputProps('category')}
          />
        </SimpleGrid>
        {(['brands', 'synonyms'] as const).map(field => (
          <TagsInput
            key={field}
            label={t(`fields.${field}`)}
            description={t(`hints.${field}`)}
            maxTags={MAX_DRUG_ALIAS_COUNT}
            maxLength={MAX_DRUG_NAME_LENGTH}
            {...form.getInputProps(field)}
          />
        ))}
        {sourceLabel && (
          <Text c="dimmed">
            {sourceLabel.effectiveDate
              ? t('source.dated', { date: formatDate(sourceLabel.effectiveDate) })
              : t('source.undated')}
          </Text>
        )}
      </Stack>
    </SectionCard>
  );
}
