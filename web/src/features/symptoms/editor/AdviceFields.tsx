import { Stack } from '@mantine/core';
import { SYMPTOM_ACTIONS } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';

const ADDITIONAL_FIELDS = ['selfCareSteps', 'stopRuleText', 'concurrentSymptomAdvice'] as const;

export function AdviceFields({ form }: ContentFieldsProps<'symptomProtocol'>): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <>
      <SectionCard title={t('editor.advice.title')} description={t('editor.advice.description')}>
        <Stack>
          {SYMPTOM_ACTIONS.map(action => (
            <LocalizedTextInput
              key={action}
              label={t(`editor.advice.${action}`)}
              multiline
              {...form.getInputProps(`advice.${action}`)}
            />
          ))}
        </Stack>
      </SectionCard>
      <SectionCard title={t('editor.advice.additionalTitle')}>
        <Stack>
          {ADDITIONAL_FIELDS.map(field => (
            <LocalizedTextInput
              key={field}
              label={t(`editor.${field}.label`)}
              description={t(`editor.${field}.description`)}
              multiline
              {...form.getInputProps(field)}
            />
          ))}
        </Stack>
      </SectionCard>
    </>
  );
}
