import { Radio, Stack, Textarea, type RadioGroupProps, type TextareaProps } from '@mantine/core';
import { MAX_SYMPTOM_NOTE_LENGTH, stopRuleDecisionSchema, type LocalizedText } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';

interface StopRuleDecisionInputProps extends Omit<RadioGroupProps, 'children'> {
  drugNames: LocalizedText[];
}

export function StopRuleDecisionInput({
  drugNames,
  value,
  ...inputProps
}: StopRuleDecisionInputProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize, formatList } = useFormat();

  return (
    <Radio.Group
      label={t('closure.decision', { drugNames: formatList(drugNames.map(localize)) })}
      description={t('closure.decisionHint')}
      value={value ?? null}
      {...inputProps}
    >
      <Stack gap="xs" my="xs">
        {stopRuleDecisionSchema.options.map(decision => (
          <Radio key={decision} value={decision} label={t(`closure.decisions.${decision}`)} />
        ))}
      </Stack>
    </Radio.Group>
  );
}

export function TeamNoteInput(inputProps: TextareaProps): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <Textarea
      label={t('closure.teamNote')}
      description={t('closure.teamNoteHint')}
      autosize
      minRows={2}
      maxLength={MAX_SYMPTOM_NOTE_LENGTH}
      {...inputProps}
    />
  );
}
