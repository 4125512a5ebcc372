import { Button } from '@mantine/core';
import { checkRequiredQuestion, type RequiredQuestion } from '@senda/domain';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentFieldsProps } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { Banner } from '../../../shared/ui';

interface RequiredQuestionsNoticeProps extends ContentFieldsProps<'symptomProtocol'> {
  requiredQuestions: RequiredQuestion[];
}

/** Offers to restore each required question that the draft has made laxer. */
export function RequiredQuestionsNotice({
  form,
  requiredQuestions,
}: RequiredQuestionsNoticeProps): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();
  // A skipped question is intact: the fault is in the answer that leads past it.
  const changedQuestions = requiredQuestions.filter(requiredQuestion =>
    checkRequiredQuestion(form.values, requiredQuestion).some(
      issue => issue.code !== 'required_question_skipped',
    ),
  );

  function restoreQuestion({ starterQuestion }: RequiredQuestion): void {
    const index = form.values.questions.findIndex(({ id }) => id === starterQuestion.id);
    if (index === -1) {
      form.insertListItem('questions', starterQuestion);
    } else {
      form.replaceListItem('questions', index, starterQuestion);
    }
  }

  return changedQuestions.map(question => (
    <Banner
      key={question.starterQuestion.id}
      tone="warning"
      icon={Lock}
      title={t('editor.required.changedTitle')}
      actions={
        <Button variant="default" onClick={() => restoreQuestion(question)}>
          {t('editor.required.restore')}
        </Button>
      }
    >
      {t('editor.required.changedMessage', { question: localize(question.starterQuestion.text) })}
    </Banner>
  ));
}
