import { Divider, Group, Stack, Text } from '@mantine/core';
import { ACTION_TONES, type SymptomOption, type SymptomQuestion } from '@senda/domain';
import { Flag, Lock, Pill } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { StatusBadge } from '../../../shared/ui';

interface OptionSummariesProps {
  question: SymptomQuestion;
  questions: SymptomQuestion[];
  requiredOptions: SymptomOption[];
}

export function OptionSummaries({
  question,
  questions,
  requiredOptions,
}: OptionSummariesProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();

  function describeNextStep({ redFlag, nextQuestionId }: SymptomOption): string {
    if (redFlag !== null || nextQuestionId === null) {
      return t('editor.result');
    }
    const index = questions.findIndex(({ id }) => id === nextQuestionId);
    return index === -1 ? t('editor.removedQuestion') : t('editor.question', { number: index + 1 });
  }

  return (
    <Stack gap="xs">
      {question.options.map(option => (
        <Fragment key={option.id}>
          <Divider />
          <Group gap="xs">
            <Stack gap={0} flex="1 1 12rem">
              <Text fw={600}>{localize(option.label)}</Text>
              <Text size="xs" c="dimmed">
                {t('grade', { grade: option.grade })} → {describeNextStep(option)}
              </Text>
            </Stack>
            {requiredOptions.some(({ id }) => id === option.id) && (
              <StatusBadge tone="primary" icon={Lock}>
                {t('editor.required.badge')}
              </StatusBadge>
            )}
            {option.drugRules.length > 0 && (
              <StatusBadge tone="accent" icon={Pill}>
                {t('editor.drugRuleCount', { count: option.drugRules.length })}
              </StatusBadge>
            )}
            <StatusBadge
              tone={ACTION_TONES[option.action]}
              icon={option.redFlag ? Flag : undefined}
            >
              {option.redFlag
                ? t(option.isEmergency ? 'emergency' : 'redFlag')
                : t(`actions.${option.action}`)}
            </StatusBadge>
          </Group>
        </Fragment>
      ))}
    </Stack>
  );
}
