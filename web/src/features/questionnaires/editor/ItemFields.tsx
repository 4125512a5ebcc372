import {
  getAnswerLimit,
  MAX_ANSWER_TRIGGERS,
  MAX_QUESTIONNAIRE_OPTIONS,
  type NumericQuestionnaireItem,
  type QuestionnaireItem,
  type QuestionnaireItemOf,
} from '@senda/domain';
import { Checkbox, Group, NativeSelect, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalizedTextInput } from '../../../shared/forms';
import { createOption, createTrigger } from './draftParts';
import { AmountInput, EntryList, OutcomeFields, type EditorProps } from './editorFields';

interface ItemProps<Item> extends EditorProps {
  item: Item;
  path: string;
}

function OptionFields({
  item,
  path,
  ...editor
}: ItemProps<QuestionnaireItemOf<'single_choice'>>): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { form } = editor;
  return (
    <EntryList
      {...editor}
      path={`${path}.options`}
      entries={item.options}
      maxCount={MAX_QUESTIONNAIRE_OPTIONS}
      addLabel={t('editor.addOption')}
      getEntryLabel={number => t('editor.option', { number })}
      createEntry={() => createOption(item.options)}
    >
      {(option, optionPath) => (
        <>
          <LocalizedTextInput
            label={t('editor.optionText')}
            {...form.getInputProps(`${optionPath}.text`)}
          />
          <Group gap="sm" align="flex-start">
            {item.isScored && (
              <AmountInput
                label={t('editor.points')}
                {...form.getInputProps(`${optionPath}.points`)}
              />
            )}
            <OutcomeFields {...editor} path={optionPath} outcome={option} />
          </Group>
        </>
      )}
    </EntryList>
  );
}

function NumericFields({ item, path, ...editor }: ItemProps<NumericQuestionnaireItem>): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { form } = editor;
  return (
    <>
      {item.kind === 'pain' ? (
        <Text c="dimmed">{t('editor.painNote')}</Text>
      ) : (
        <Group gap="sm" align="flex-start">
          <AmountInput label={t('editor.min')} w={160} {...form.getInputProps(`${path}.min`)} />
          <AmountInput label={t('editor.max')} w={160} {...form.getInputProps(`${path}.max`)} />
        </Group>
      )}
      {item.kind === 'scale' && (
        <>
          <LocalizedTextInput
            label={t('editor.minLabel')}
            {...form.getInputProps(`${path}.minLabel`)}
          />
          <LocalizedTextInput
            label={t('editor.maxLabel')}
            {...form.getInputProps(`${path}.maxLabel`)}
          />
        </>
      )}
      {item.kind === 'number' && (
        <>
          <Checkbox
            label={t('editor.isInteger')}
            {...form.getInputProps(`${path}.isInteger`, { type: 'checkbox' })}
          />
          <LocalizedTextInput label={t('editor.unit')} {...form.getInputProps(`${path}.unit`)} />
        </>
      )}
      <EntryList
        {...editor}
        path={`${path}.triggers`}
        entries={item.triggers}
        maxCount={MAX_ANSWER_TRIGGERS}
        addLabel={t('editor.addTrigger')}
        getEntryLabel={number => t('editor.trigger', { number })}
        createEntry={() => createTrigger(getAnswerLimit(item).max)}
      >
        {(trigger, triggerPath) => (
          <Group gap="sm" align="flex-start">
            <NativeSelect
              label={t('editor.comparison')}
              data={(['at_least', 'at_most'] as const).map(value => ({
                value,
                label: t(`editor.comparisons.${value}`),
              }))}
              {...form.getInputProps(`${triggerPath}.comparison`)}
            />
            <AmountInput
              label={t('editor.value')}
              w={88}
              {...form.getInputProps(`${triggerPath}.value`)}
            />
            <OutcomeFields {...editor} path={triggerPath} outcome={trigger} />
          </Group>
        )}
      </EntryList>
    </>
  );
}

export function ItemFields({ item, ...props }: ItemProps<QuestionnaireItem>): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { form, path } = props;
  return (
    <>
      <LocalizedTextInput
        label={t('editor.questionText')}
        multiline
        {...form.getInputProps(`${path}.text`)}
      />
      <Checkbox
        label={t('editor.isScored')}
        {...form.getInputProps(`${path}.isScored`, { type: 'checkbox' })}
      />
      {item.kind === 'single_choice' ? (
        <OptionFields {...props} item={item} />
      ) : (
        <NumericFields {...props} item={item} />
      )}
    </>
  );
}
