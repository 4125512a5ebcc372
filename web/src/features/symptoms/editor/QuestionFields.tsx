import { Button, Divider, Group, Stack, Title } from '@mantine/core';
import { MAX_PROTOCOL_OPTIONS, type SymptomOption, type SymptomQuestion } from '@senda/domain';
import { Lock, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { LocalizedTextInput } from '../../../shared/forms';
import { Banner, StatusBadge } from '../../../shared/ui';
import { ItemControls } from './ItemControls';
import { OptionFields } from './OptionFields';
import { createEmptyOption } from './protocolDraft';

interface QuestionFieldsProps extends ContentFieldsProps<'symptomProtocol'> {
  question: SymptomQuestion;
  path: string;
  requiredOptions: SymptomOption[];
}

export function QuestionFields({
  question,
  path,
  requiredOptions,
  ...fields
}: QuestionFieldsProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { form, isReadOnly } = fields;
  const optionsPath = `${path}.options`;
  const isRequired = requiredOptions.length > 0;

  return (
    <Stack>
      {isRequired && (
        <Banner tone="primary" icon={Lock}>
          {t('editor.required.question')}
        </Banner>
      )}
      <LocalizedTextInput
        label={t('editor.fields.questionText')}
        multiline
        minRows={1}
        {...form.getInputProps(`${path}.text`)}
        disabled={isReadOnly || isRequired}
      />
      <LocalizedTextInput
        label={t('editor.fields.hint')}
        multiline
        minRows={1}
        {...form.getInputProps(`${path}.hint`)}
      />
      {question.options.map((option, index) => {
        const name = t('editor.option', { number: index + 1 });
        const requiredOption = requiredOptions.find(({ id }) => id === option.id);
        return (
          <Stack key={option.id} role="group" aria-label={name} gap="sm">
            <Divider />
            <Group justify="space-between">
              <Group gap="sm">
                <Title order={3}>{name}</Title>
                {requiredOption && (
                  <StatusBadge tone="primary" icon={Lock}>
                    {t('editor.required.badge')}
                  </StatusBadge>
                )}
              </Group>
              {!isReadOnly && (
                <ItemControls
                  name={name}
                  index={index}
                  itemCount={question.options.length}
                  isRemovable={!requiredOption}
                  onMove={to => form.reorderListItem(optionsPath, { from: index, to })}
                  onRemove={() => form.removeListItem(optionsPath, index)}
                />
              )}
            </Group>
            <OptionFields
              {...fields}
              option={option}
              requiredOption={requiredOption}
              questionId={question.id}
              path={`${optionsPath}.${index}`}
            />
          </Stack>
        );
      })}
      {!isReadOnly && question.options.length < MAX_PROTOCOL_OPTIONS && (
        <Button
          variant="light"
          leftSection={<Plus size={18} />}
          onClick={() => form.insertListItem(optionsPath, createEmptyOption())}
        >
          {t('editor.addOption')}
        </Button>
      )}
    </Stack>
  );
}
