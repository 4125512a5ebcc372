import { SimpleGrid, Stack } from '@mantine/core';
import { LANGUAGES } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';
import { CentreFileInput } from '../../attachments/CentreFileInput';

const ADVICE_FIELDS = [
  'intakeAdvice',
  'lateDoseAdvice',
  'usualSchedule',
  'recommendations',
  'precautions',
] as const;

export function TextFields({ form }: ContentFieldsProps<'drug'>): ReactNode {
  const { t } = useTranslation('drugs');

  return (
    <>
      <SectionCard title={t('advice')}>
        <Stack>
          {ADVICE_FIELDS.map(field => (
            <LocalizedTextInput
              key={field}
              multiline
              label={t(`fields.${field}`)}
              description={t(`hints.${field}`)}
              {...form.getInputProps(field)}
            />
          ))}
        </Stack>
      </SectionCard>
      <SectionCard title={t('fields.leaflet')} description={t('hints.leaflet')}>
        <Stack>
          <LocalizedTextInput
            multiline
            minRows={4}
            label={t('leaflet.text')}
            {...form.getInputProps('leaflet')}
          />
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            {LANGUAGES.map(language => (
              <CentreFileInput
                key={language}
                kind="pdf"
                label={t(`leaflet.file.${language}`)}
                value={form.values.leafletFileIds[language]}
                {...form.getInputProps(`leafletFileIds.${language}`)}
              />
            ))}
          </SimpleGrid>
        </Stack>
      </SectionCard>
    </>
  );
}
