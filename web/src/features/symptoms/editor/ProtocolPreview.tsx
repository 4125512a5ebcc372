import { Button, Group, SegmentedControl, Stack, Text, UnstyledButton } from '@mantine/core';
import {
  evaluateSymptomAnswers,
  findRedFlagAnswer,
  LANGUAGES,
  listTriageDrugs,
  traceQuestionPath,
  type Language,
  type SymptomAnswer,
  type SymptomProtocol,
} from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { SectionCard } from '../../../shared/ui';
import { useDrugCatalog } from '../../drugs/useDrugCatalog';
import { AdviceSummary } from '../AdviceSummary';
import { DrugMultiSelect } from './DrugMultiSelect';
import classes from './ProtocolPreview.module.css';

/** Runs the unsaved draft through the evaluator that phones use. */
export function ProtocolPreview({ protocol }: { protocol: SymptomProtocol }): ReactNode {
  const { t } = useTranslation('symptoms');
  const [language, setLanguage] = useState(useFormat().language);
  const [drugIds, setDrugIds] = useState<string[]>([]);
  const [selectedAnswers, setSelectedAnswers] = useState<SymptomAnswer[]>([]);
  const drugContents = useDrugCatalog().drugs.map(drug => ({ key: drug.id, body: drug }));

  // An edit can take earlier answers off the path.
  const { steps, nextQuestion } = traceQuestionPath(protocol, selectedAnswers);
  const answers = selectedAnswers.slice(0, steps.length);
  const evaluation = evaluateSymptomAnswers(
    protocol,
    answers,
    listTriageDrugs(drugContents, drugIds),
  );

  return (
    <SectionCard
      title={t('editor.preview.title')}
      actions={
        <SegmentedControl<Language>
          size="xs"
          aria-label={t('editor.preview.language')}
          value={language}
          data={LANGUAGES.map(value => ({ value, label: value.toUpperCase() }))}
          onChange={setLanguage}
        />
      }
    >
      <Stack gap="sm">
        <DrugMultiSelect label={t('editor.preview.drugs')} value={drugIds} onChange={setDrugIds} />
        <Stack gap="xs" lang={language} aria-live="polite" className={classes.screen}>
          {nextQuestion && (
            <>
              <Text size="md" fw={700} px={4}>
                {nextQuestion.text[language]}
              </Text>
              {nextQuestion.hint[language] && (
                <Text size="xs" c="dimmed" px={4}>
                  {nextQuestion.hint[language]}
                </Text>
              )}
              {nextQuestion.options.map((option, index) => (
                <UnstyledButton
                  key={option.id}
                  className={classes.option}
                  onClick={() =>
                    setSelectedAnswers([
                      ...answers,
                      { questionId: nextQuestion.id, optionId: option.id },
                    ])
                  }
                >
                  <Text fw={600}>
                    {option.label[language] || t('editor.option', { number: index + 1 })}
                  </Text>
                  <Text size="xs" c="dimmed">
                    {option.hint[language]}
                  </Text>
                </UnstyledButton>
              ))}
            </>
          )}
          {evaluation && (
            <>
              <Text fw={600} px={4}>
                {findRedFlagAnswer(evaluation)
                  ? t('redFlag')
                  : t('grade', { grade: evaluation.grade })}
              </Text>
              <AdviceSummary evaluation={evaluation} language={language} />
            </>
          )}
          {!nextQuestion && !evaluation && (
            <Text c="dimmed">{t('editor.issues.no_questions')}</Text>
          )}
        </Stack>
        {answers.length > 0 && (
          <Group gap="xs" grow>
            <Button variant="default" onClick={() => setSelectedAnswers(answers.slice(0, -1))}>
              {t('editor.preview.back')}
            </Button>
            <Button variant="default" onClick={() => setSelectedAnswers([])}>
              {t('editor.preview.restart')}
            </Button>
          </Group>
        )}
      </Stack>
    </SectionCard>
  );
}
