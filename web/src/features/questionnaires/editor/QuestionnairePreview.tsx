import {
  createQuestionnaireResponse,
  evaluateAnswer,
  getAnswerLimit,
  type Questionnaire,
  type QuestionnaireAnswer,
  type QuestionnaireItem,
} from '@senda/domain';
import { Button, Progress, Radio, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat, useNow } from '../../../shared/format';
import { SectionCard } from '../../../shared/ui';
import { ResponseSummary } from '../ResponseModal';
import { AmountInput, useSymptomOptions } from './editorFields';

interface PreviewQuestionProps {
  item: QuestionnaireItem;
  onAnswer: (answer: QuestionnaireAnswer) => void;
}

function PreviewQuestion({ item, onAnswer }: PreviewQuestionProps): ReactNode {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { localize } = useFormat();
  const [value, setValue] = useState<QuestionnaireAnswer['value']>('');
  const label = localize(item.text);

  return (
    <>
      {item.kind === 'single_choice' ? (
        <Radio.Group label={label} value={String(value)} onChange={setValue}>
          <Stack gap="sm" mt="xs">
            {item.options.map(option => (
              <Radio key={option.id} value={option.id} label={localize(option.text)} />
            ))}
          </Stack>
        </Radio.Group>
      ) : (
        <AmountInput
          label={label}
          description={t('preview.range', { ...getAnswerLimit(item) })}
          w="100%"
          value={value}
          onChange={setValue}
        />
      )}
      <Button
        variant="default"
        disabled={!evaluateAnswer(item, value)}
        onClick={() => onAnswer({ itemId: item.id, value })}
      >
        {t('common:actions.continue')}
      </Button>
    </>
  );
}

/** Runs the questionnaire with the scoring that the phone and the server use. */
function PreviewRun({ questionnaire }: { questionnaire: Questionnaire }): ReactNode {
  const { t } = useTranslation('questionnaires');
  const now = useNow();
  const { formatList } = useFormat();
  const symptomOptions = useSymptomOptions();
  const [answers, setAnswers] = useState<QuestionnaireAnswer[]>([]);
  const payload = { id: '', questionnaireKey: '', questionnaireVersion: 1, answers };
  const response = createQuestionnaireResponse(
    { payload, occurredAt: now.toISOString() },
    questionnaire,
    now,
  );
  const nextItem = questionnaire.items[answers.length];
  const symptomNames = symptomOptions
    .filter(({ value }) => response?.symptomKeys.includes(value))
    .map(({ label }) => label);

  return (
    <Stack>
      <Progress
        aria-label={t('preview.progress')}
        value={response ? 100 : (answers.length / questionnaire.items.length) * 100}
      />
      {response && <ResponseSummary response={response} />}
      {symptomNames.length > 0 && (
        <Text>{t('preview.offeredSymptoms', { names: formatList(symptomNames) })}</Text>
      )}
      {!response && nextItem && (
        <PreviewQuestion
          key={nextItem.id}
          item={nextItem}
          onAnswer={answer => setAnswers([...answers, answer])}
        />
      )}
      {answers.length > 0 && (
        <Button variant="subtle" onClick={() => setAnswers([])}>
          {t('preview.restart')}
        </Button>
      )}
    </Stack>
  );
}

export function QuestionnairePreview({
  form,
  isValid,
}: ContentFieldsProps<'questionnaire'>): ReactNode {
  const { t } = useTranslation('questionnaires');
  return (
    <SectionCard
      title={t('preview.title')}
      description={t(isValid ? 'preview.description' : 'preview.unavailable')}
    >
      {/* An edited question may no longer fit the answers given, so the run starts again. */}
      {isValid && (
        <PreviewRun key={JSON.stringify(form.values.items)} questionnaire={form.values} />
      )}
    </SectionCard>
  );
}
