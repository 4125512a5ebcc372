import { Button, Divider, Group, Select, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import {
  drugFormSchema,
  MAX_DRUG_PRESENTATION_COUNT,
  MAX_DRUG_STRENGTH_LENGTH,
  type DrugPresentation,
} from '@senda/domain';
import { Plus } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { SectionCard } from '../../../shared/ui';
import { CentreFileInput } from '../../attachments/CentreFileInput';
import { DrugPicture } from '../DrugPicture';
import { AppearanceFields } from './AppearanceFields';
import { RemoveItemButton } from './RemoveItemButton';

const EMPTY_PRESENTATION: DrugPresentation = {
  strength: '',
  form: 'tablet',
  appearance: null,
  photoFileId: null,
};

export function PresentationFields(props: ContentFieldsProps<'drug'>): ReactNode {
  const { t } = useTranslation('drugs');
  const { form, isReadOnly } = props;
  const { name, presentations } = form.values;
  const addButton = (
    <Button
      variant="light"
      leftSection={<Plus size={18} />}
      onClick={() => form.insertListItem('presentations', EMPTY_PRESENTATION)}
    >
      {t('presentations.add')}
    </Button>
  );

  return (
    <SectionCard
      title={t('fields.presentations')}
      description={t('hints.presentations')}
      actions={!isReadOnly && presentations.length < MAX_DRUG_PRESENTATION_COUNT && addButton}
    >
      <Stack>
        {presentations.length === 0 && <Text c="dimmed">{t('presentations.empty')}</Text>}
        {presentations.map((presentation, index) => {
          const path = `presentations.${index}`;
          const label = t('presentations.item', { number: index + 1 });
          return (
            <Fragment key={index}>
              <Divider />
              <Group role="group" aria-label={label} align="flex-start" wrap="nowrap">
                <DrugPicture name={name.en} presentation={presentation} size={72} />
                <Stack flex={1} miw={0} gap="sm">
                  <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }} spacing="sm">
                    <TextInput
                      label={t('presentations.strength')}
                      maxLength={MAX_DRUG_STRENGTH_LENGTH}
                      {...form.getInputProps(`${path}.strength`)}
                    />
                    <Select
                      label={t('presentations.form')}
                      allowDeselect={false}
                      data={drugFormSchema.options.map(value => ({
                        value,
                        label: t(`forms.${value}`),
                      }))}
                      {...form.getInputProps(`${path}.form`)}
                    />
                    <AppearanceFields {...props} presentation={presentation} index={index} />
                  </SimpleGrid>
                  <CentreFileInput
                    kind="image"
                    label={t('presentations.photo')}
                    value={presentation.photoFileId}
                    {...form.getInputProps(`${path}.photoFileId`)}
                  />
                </Stack>
                {!isReadOnly && (
                  <RemoveItemButton
                    itemLabel={label}
                    onClick={() => form.removeListItem('presentations', index)}
                  />
                )}
              </Group>
            </Fragment>
          );
        })}
      </Stack>
    </SectionCard>
  );
}
