import { Button, Divider, Group, NumberInput, Stack, Text, TextInput } from '@mantine/core';
import { MAX_DRUG_NAME_LENGTH, MAX_WASHOUT_DAYS, type DrugContraindication } from '@senda/domain';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';
import { RemoveItemButton } from './RemoveItemButton';

const EMPTY_CONTRAINDICATION: DrugContraindication = {
  ingredient: '',
  washoutDays: 0,
  advice: { en: '', es: '' },
};

export function ContraindicationFields({
  form,
  isReadOnly,
}: ContentFieldsProps<'drug'>): ReactNode {
  const { t } = useTranslation('drugs');
  const { contraindications } = form.values;
  const addButton = (
    <Button
      variant="light"
      leftSection={<Plus size={18} />}
      onClick={() => form.insertListItem('contraindications', EMPTY_CONTRAINDICATION)}
    >
      {t('contraindications.add')}
    </Button>
  );

  return (
    <SectionCard
      title={t('fields.contraindications')}
      description={t('hints.contraindications')}
      actions={!isReadOnly && addButton}
    >
      <Stack>
        {contraindications.length === 0 && <Text c="dimmed">{t('contraindications.empty')}</Text>}
        {contraindications.map((_, index) => {
          const path = `contraindications.${index}`;
          const label = t('contraindications.item', { number: index + 1 });
          return (
            <Stack key={index} role="group" aria-label={label} gap="sm">
              <Divider />
              <Group align="flex-start" gap="sm">
                <TextInput
                  flex="1 1 10rem"
                  label={t('contraindications.ingredient')}
                  maxLength={MAX_DRUG_NAME_LENGTH}
                  {...form.getInputProps(`${path}.ingredient`)}
                />
                <NumberInput
                  flex="1 1 10rem"
                  label={t('contraindications.washoutDays')}
                  min={0}
                  max={MAX_WASHOUT_DAYS}
                  allowDecimal={false}
                  hideControls
                  {...form.getInputProps(`${path}.washoutDays`)}
                />
                {!isReadOnly && (
                  <RemoveItemButton
                    itemLabel={label}
                    onClick={() => form.removeListItem('contraindications', index)}
                  />
                )}
              </Group>
              <LocalizedTextInput
                multiline
                label={t('contraindications.advice')}
                {...form.getInputProps(`${path}.advice`)}
              />
            </Stack>
          );
        })}
      </Stack>
    </SectionCard>
  );
}
