import { SegmentedControl } from '@mantine/core';
import { listRequiredQuestions, type SymptomProtocolIssueCode } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ContentEditor } from '../../../shared/content';
import { useFormat } from '../../../shared/format';
import { AdviceFields } from './AdviceFields';
import { EDITOR_SECTIONS, getFieldLocation, type EditorSection } from './fieldLocation';
import { GeneralFields } from './GeneralFields';
import { ProtocolPreview } from './ProtocolPreview';
import { QuestionList } from './QuestionList';

export function ProtocolEditorPage(): ReactNode {
  const { t } = useTranslation('symptoms');
  const { localize } = useFormat();
  const { category = '' } = useParams();
  const [section, setSection] = useState<EditorSection>('questions');
  const [openQuestionIndex, setOpenQuestionIndex] = useState<number | null>(null);

  function describePath(path: string): string {
    const { section: pathSection, questionIndex, optionIndex } = getFieldLocation(path);
    if (questionIndex === null) {
      return t(`editor.sections.${pathSection}`);
    }
    const question = t('editor.question', { number: questionIndex + 1 });
    return optionIndex === null
      ? question
      : `${question} · ${t('editor.option', { number: optionIndex + 1 })}`;
  }

  function revealPath(path: string): void {
    const location = getFieldLocation(path);
    setSection(location.section);
    setOpenQuestionIndex(location.questionIndex);
  }

  return (
    <ContentEditor
      kind="symptomProtocol"
      contentKey={category}
      header={{ backTo: '/protocols/symptoms', getTitle: protocol => localize(protocol.title) }}
      describeIssue={issue => t(`editor.issues.${issue.code as SymptomProtocolIssueCode}`)}
      describePath={describePath}
      onRevealPath={revealPath}
      renderPreview={({ form }) => <ProtocolPreview protocol={form.values} />}
    >
      {(fields, { starterBody }) => (
        <>
          <SegmentedControl<EditorSection>
            aria-label={t('editor.sections.label')}
            w="fit-content"
            value={section}
            data={EDITOR_SECTIONS.map(value => ({ value, label: t(`editor.sections.${value}`) }))}
            onChange={setSection}
          />
          {section === 'questions' && (
            <QuestionList
              {...fields}
              requiredQuestions={listRequiredQuestions(category, starterBody)}
              openIndex={openQuestionIndex}
              onOpenIndexChange={setOpenQuestionIndex}
            />
          )}
          {section === 'advice' && <AdviceFields {...fields} />}
          {section === 'general' && <GeneralFields {...fields} />}
        </>
      )}
    </ContentEditor>
  );
}
