import { Button } from '@mantine/core';
import { MAX_PROTOCOL_QUESTIONS, type RequiredQuestion } from '@senda/domain';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { ConfirmDialog, SectionCard } from '../../../shared/ui';
import { ItemControls } from './ItemControls';
import { OptionSummaries } from './OptionSummaries';
import { createEmptyQuestion } from './protocolDraft';
import { QuestionFields } from './QuestionFields';
import { RequiredQuestionsNotice } from './RequiredQuestionsNotice';

interface QuestionListProps extends ContentFieldsProps<'symptomProtocol'> {
  requiredQuestions: RequiredQuestion[];
  /** The question that shows its fields. The others show a summary. */
  openIndex: number | null;
  onOpenIndexChange: (index: number | null) => void;
}

export function QuestionList({
  requiredQuestions,
  openIndex,
  onOpenIndexChange,
  ...fields
}: QuestionListProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const { form, isReadOnly } = fields;
  const { questions } = form.values;

  function addQuestion(): void {
    form.insertListItem('questions', createEmptyQuestion());
    onOpenIndexChange(questions.length);
  }

  function moveQuestion(from: number, to: number): void {
    form.reorderListItem('questions', { from, to });
    onOpenIndexChange(null);
  }

  function removeQuestion(): void {
    if (removalIndex !== null) {
      form.removeListItem('questions', removalIndex);
    }
    setRemovalIndex(null);
    onOpenIndexChange(null);
  }

  return (
    <>
      {!isReadOnly && <RequiredQuestionsNotice {...fields} requiredQuestions={requiredQuestions} />}
      {questions.map((question, index) => {
        const name = t('editor.question', { number: index + 1 });
        const isOpen = index === openIndex;
        const openLabel = t(isReadOnly ? 'editor.view' : 'editor.edit');
        const requiredOptions =
          requiredQuestions.find(({ starterQuestion }) => starterQuestion.id === question.id)
            ?.requiredOptions ?? [];
        return (
          <SectionCard
            key={question.id}
            title={name}
            description={localize(question.text)}
            actions={
              <>
                {!isReadOnly && (
                  <ItemControls
                    name={name}
                    index={index}
                    itemCount={questions.length}
                    isRemovable={requiredOptions.length === 0}
                    onMove={to => moveQuestion(index, to)}
                    onRemove={() => setRemovalIndex(index)}
                  />
                )}
                <Button
                  variant="default"
                  aria-expanded={isOpen}
                  onClick={() => onOpenIndexChange(isOpen ? null : index)}
                >
                  {isOpen ? t('editor.collapse') : openLabel}
                </Button>
              </>
            }
          >
            {isOpen ? (
              <QuestionFields
                {...fields}
                question={question}
                requiredOptions={requiredOptions}
                path={`questions.${index}`}
              />
            ) : (
              <OptionSummaries
                question={question}
                questions={questions}
                requiredOptions={requiredOptions}
              />
            )}
          </SectionCard>
        );
      })}
      {!isReadOnly && questions.length < MAX_PROTOCOL_QUESTIONS && (
        <Button variant="light" leftSection={<Plus size={18} />} onClick={addQuestion}>
          {t('editor.addQuestion')}
        </Button>
      )}
      <ConfirmDialog
        opened={removalIndex !== null}
        title={t('editor.removal.title')}
        confirmLabel={t('editor.removal.confirm')}
        isDestructive
        onConfirm={removeQuestion}
        onClose={() => setRemovalIndex(null)}
      >
        {t('editor.removal.message')}
      </ConfirmDialog>
    </>
  );
}
