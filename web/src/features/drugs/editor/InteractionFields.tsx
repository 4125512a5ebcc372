import { MultiSelect, Stack, TagsInput, Textarea } from '@mantine/core';
import { DRUG_CLASSES, getDrugClassLabel, MAX_DRUG_NAME_LENGTH } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';
import { ContraindicationFields } from './ContraindicationFields';

export function InteractionFields(props: ContentFieldsProps<'drug'>): ReactNode {
  const { t } = useTranslation('drugs');
  const { localize } = useFormat();
  const { form } = props;
  const labelText = form.values.sourceLabel?.interactionText ?? '';
  const classOptions = DRUG_CLASSES.map(value => ({
    value,
    label: localize(getDrugClassLabel(value)),
  })).sort((first, second) => first.label.localeCompare(second.label));

  return (
    <>
      <SectionCard title={t('sections.interactions')} description={t('hints.interactions')}>
        <Stack>
          <LocalizedTextInput
            multiline
            label={t('fields.interactionText')}
            description={t('hints.interactionText')}
            {...form.getInputProps('interactionText')}
          />
          {(['interactingIngredients', 'nonInteractingIngredients'] as const).map(field => (
            <TagsInput
              key={field}
              label={t(`fields.${field}`)}
              description={t(`hints.${field}`)}
              maxLength={MAX_DRUG_NAME_LENGTH}
              {...form.getInputProps(field)}
            />
          ))}
          {(['interactingClasses', 'additionalClasses'] as const).map(field => (
            <MultiSelect
              key={field}
              searchable
              label={t(`fields.${field}`)}
              description={t(`hints.${field}`)}
              data={classOptions}
              {...form.getInputProps(field)}
            />
          ))}
          {labelText !== '' && (
            <Textarea
              readOnly
              autosize
              maxRows={12}
              lang="en"
              label={t('fields.sourceLabel')}
              description={t('hints.sourceLabel')}
              value={labelText}
            />
          )}
        </Stack>
      </SectionCard>
      <ContraindicationFields {...props} />
    </>
  );
}
