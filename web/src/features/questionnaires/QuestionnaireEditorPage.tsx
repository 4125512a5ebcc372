import { Checkbox, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ContentEditor } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { LocalizedTextInput } from '../../shared/forms';
import { SectionCard } from '../../shared/ui';
import { ItemsCard } from './editor/ItemsCard';
import { QuestionnairePreview } from './editor/QuestionnairePreview';
import { ScoringCards } from './editor/ScoringCards';

export function QuestionnaireEditorPage(): ReactNode {
  const { t } = useTranslation('questionnaires');
  const { key = '' } = useParams();
  const { localize } = useFormat();
  const [openItemIndex, setOpenItemIndex] = useState<number | null>(null);
  const issueMessages: Record<string, string> = t('editor.issues', { returnObjects: true });

  function describePath(path: string): string {
    const [section, index] = path.split('.');
    const number = Number(index) + 1;
    switch (section) {
      case 'items':
        return index ? t('editor.question', { number }) : t('editor.questions');
      case 'bands':
        return index ? t('editor.band', { number }) : t('editor.scoring');
      case 'alertAdvice':
        return t('editor.alertAdvice');
      default:
        return t('editor.general');
    }
  }

  function revealPath(path: string): void {
    const [section, index] = path.split('.');
    if (section === 'items' && index) {
      setOpenItemIndex(Number(index));
    }
  }

  return (
    <ContentEditor
      kind="questionnaire"
      contentKey={key}
      header={{ backTo: '/questionnaires', getTitle: body => localize(body.title) }}
      describeIssue={({ code }) => issueMessages[code] ?? t('editor.unknownIssue')}
      describePath={describePath}
      onRevealPath={revealPath}
      renderPreview={props => <QuestionnairePreview {...props} />}
    >
      {({ form, isReadOnly }) => (
        <>
          <SectionCard title={t('editor.general')}>
            <Stack>
              <LocalizedTextInput label={t('editor.title')} {...form.getInputProps('title')} />
              <LocalizedTextInput
                label={t('editor.description')}
                multiline
                {...form.getInputProps('description')}
              />
              <Checkbox
                label={t('editor.isValidated')}
                description={t('editor.isValidatedDescription')}
                {...form.getInputProps('isValidated', { type: 'checkbox' })}
              />
            </Stack>
          </SectionCard>
          <ItemsCard
            form={form}
            isReadOnly={isReadOnly}
            openIndex={openItemIndex}
            onOpen={setOpenItemIndex}
          />
          <ScoringCards form={form} isReadOnly={isReadOnly} />
        </>
      )}
    </ContentEditor>
  );
}
