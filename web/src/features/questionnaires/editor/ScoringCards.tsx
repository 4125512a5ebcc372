import {
  formatScore,
  getScoreRange,
  MAX_SCORE_BANDS,
  questionnaireSchema,
  scoringRuleSchema,
} from '@senda/domain';
import { Checkbox, Group, NativeSelect, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { LocalizedTextInput } from '../../../shared/forms';
import { SectionCard } from '../../../shared/ui';
import { createBand } from './draftParts';
import { AmountInput, EntryList, OutcomeFields, type EditorProps } from './editorFields';

export function ScoringCards(editor: EditorProps): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { language } = useFormat();
  const { form } = editor;
  const { bands } = form.values;
  // A number field holds text while it is being typed.
  const questionnaire = questionnaireSchema.safeParse(form.values).data;
  const range = questionnaire && getScoreRange(questionnaire);

  return (
    <>
      <SectionCard
        title={t('editor.scoring')}
        description={
          range
            ? t('editor.scoreRange', {
                min: formatScore(range.min, language),
                max: formatScore(range.max, language),
              })
            : t('editor.scoreRangeUnknown')
        }
      >
        <Stack>
          <NativeSelect
            label={t('editor.scoringRule')}
            data={scoringRuleSchema.options.map(value => ({
              value,
              label: t(`editor.scoringRules.${value}`),
            }))}
            {...form.getInputProps('scoringRule')}
          />
          <Checkbox
            label={t('editor.isHigherScoreBetter')}
            {...form.getInputProps('isHigherScoreBetter', { type: 'checkbox' })}
          />
          <EntryList
            {...editor}
            path="bands"
            entries={bands}
            maxCount={MAX_SCORE_BANDS}
            addLabel={t('editor.addBand')}
            getEntryLabel={number => t('editor.band', { number })}
            createEntry={() => createBand(bands)}
          >
            {(band, path) => (
              <>
                <Group gap="sm" align="flex-start">
                  <AmountInput
                    label={t('editor.minScore')}
                    w={140}
                    {...form.getInputProps(`${path}.minScore`)}
                  />
                  <OutcomeFields {...editor} path={path} outcome={band} />
                </Group>
                <LocalizedTextInput
                  label={t('editor.bandLabel')}
                  {...form.getInputProps(`${path}.label`)}
                />
                <LocalizedTextInput
                  label={t('editor.bandAdvice')}
                  multiline
                  {...form.getInputProps(`${path}.advice`)}
                />
              </>
            )}
          </EntryList>
        </Stack>
      </SectionCard>
      <SectionCard title={t('editor.alertAdvice')} description={t('editor.alertAdviceDescription')}>
        <Stack>
          <LocalizedTextInput
            label={t('levels.amber')}
            multiline
            {...form.getInputProps('alertAdvice.amber')}
          />
          <LocalizedTextInput
            label={t('levels.red')}
            multiline
            {...form.getInputProps('alertAdvice.red')}
          />
        </Stack>
      </SectionCard>
    </>
  );
}
