import { Button, Checkbox, Select, SimpleGrid } from '@mantine/core';
import {
  getMinimumAction,
  getMostUrgentAction,
  MAX_OPTION_DRUG_RULES,
  redFlagSchema,
  SYMPTOM_GRADES,
  type SymptomOption,
} from '@senda/domain';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { LocalizedTextInput } from '../../../shared/forms';
import { ActionSelect } from './ActionSelect';
import { DrugRuleFields } from './DrugRuleFields';
import { createEmptyDrugRule } from './protocolDraft';

/** Stands for null in a `Select`. No question id can equal it. */
const NONE = '*';

interface OptionFieldsProps extends ContentFieldsProps<'symptomProtocol'> {
  option: SymptomOption;
  questionId: string;
  path: string;
  /** The starter version of this answer, when a centre may not make it laxer. */
  requiredOption: SymptomOption | undefined;
}

export function OptionFields({
  option,
  questionId,
  path,
  requiredOption,
  ...fields
}: OptionFieldsProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();
  const { form, isReadOnly } = fields;
  const isRequired = requiredOption !== undefined;
  const nextQuestions = form.values.questions
    .map((question, index) => ({
      value: question.id,
      label: `${index + 1}. ${localize(question.text)}`,
    }))
    .filter(({ value }) => value !== questionId);

  /** Also raises the action to the minimum that the new grade or red flag requires. */
  function changeSeverity(changes: Partial<SymptomOption>): void {
    const changedOption = { ...option, ...changes };
    const action = getMostUrgentAction([option.action, getMinimumAction(changedOption)]);
    const nextQuestionId = changedOption.redFlag ? null : option.nextQuestionId;
    form.setFieldValue(path, { ...changedOption, action, nextQuestionId });
  }

  return (
    <>
      <LocalizedTextInput
        label={t('editor.fields.optionLabel')}
        multiline
        minRows={1}
        {...form.getInputProps(`${path}.label`)}
        disabled={isReadOnly || isRequired}
      />
      <LocalizedTextInput
        label={t('editor.fields.hint')}
        multiline
        minRows={1}
        {...form.getInputProps(`${path}.hint`)}
        disabled={isReadOnly || isRequired}
      />
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xs">
        <Select
          label={t('editor.fields.grade')}
          allowDeselect={false}
          disabled={isReadOnly}
          value={String(option.grade)}
          data={SYMPTOM_GRADES.map(grade => ({
            value: String(grade),
            label: t('grade', { grade }),
          }))}
          onChange={grade => changeSeverity({ grade: Number(grade) })}
        />
        <Select
          label={t('redFlag')}
          allowDeselect={false}
          disabled={isReadOnly || Boolean(requiredOption?.redFlag)}
          value={option.redFlag ?? NONE}
          data={[
            { value: NONE, label: t('editor.redFlags.none') },
            ...redFlagSchema.options.map(value => ({
              value,
              label: t(`editor.redFlags.${value}`),
            })),
          ]}
          onChange={value =>
            changeSeverity({ redFlag: redFlagSchema.safeParse(value).data ?? null })
          }
        />
        <ActionSelect label={t('editor.fields.action')} {...form.getInputProps(`${path}.action`)} />
        <Select
          label={t('editor.fields.nextStep')}
          allowDeselect={false}
          data={[{ value: NONE, label: t('editor.result') }, ...nextQuestions]}
          {...form.getInputProps(`${path}.nextQuestionId`)}
          disabled={isReadOnly || option.redFlag !== null}
          value={option.nextQuestionId ?? NONE}
          onChange={value =>
            form.setFieldValue(`${path}.nextQuestionId`, value === NONE ? null : value)
          }
        />
      </SimpleGrid>
      {option.redFlag && (
        <Checkbox
          label={t('editor.fields.isEmergency')}
          {...form.getInputProps(`${path}.isEmergency`, { type: 'checkbox' })}
        />
      )}
      {option.drugRules.map((rule, index) => (
        <DrugRuleFields
          key={index}
          {...fields}
          rule={rule}
          name={t('editor.drugRule', { number: index + 1 })}
          path={`${path}.drugRules.${index}`}
          onRemove={() => form.removeListItem(`${path}.drugRules`, index)}
        />
      ))}
      {!isReadOnly && option.drugRules.length < MAX_OPTION_DRUG_RULES && (
        <Button
          variant="subtle"
          w="fit-content"
          leftSection={<Plus size={18} />}
          onClick={() => form.insertListItem(`${path}.drugRules`, createEmptyDrugRule(option))}
        >
          {t('editor.addDrugRule')}
        </Button>
      )}
    </>
  );
}
