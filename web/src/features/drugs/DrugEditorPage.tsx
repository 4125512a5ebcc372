import { Group, SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ContentEditor } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { DrugPreview } from './editor/DrugPreview';
import {
  EDITOR_SECTIONS,
  getFieldName,
  getFieldSection,
  ISSUE_CODES,
  type EditorSection,
} from './editor/editorSections';
import { IdentityFields } from './editor/IdentityFields';
import { InteractionFields } from './editor/InteractionFields';
import { InteractionPreview } from './editor/InteractionPreview';
import { PresentationFields } from './editor/PresentationFields';
import { TextFields } from './editor/TextFields';

const SECTION_FIELDS = {
  identity: IdentityFields,
  presentations: PresentationFields,
  texts: TextFields,
  interactions: InteractionFields,
};

export function DrugEditorPage(): ReactNode {
  const { t } = useTranslation('drugs');
  const { localize } = useFormat();
  const { drugId = '' } = useParams();
  const [section, setSection] = useState<EditorSection>('identity');
  const SectionFields = SECTION_FIELDS[section];

  return (
    <ContentEditor
      kind="drug"
      contentKey={drugId}
      header={{ backTo: '/drugs', getTitle: body => localize(body.name) }}
      describeIssue={issue =>
        t(`issues.${ISSUE_CODES.find(code => code === issue.code) ?? 'other'}`)
      }
      describePath={path => t(`fields.${getFieldName(path)}`)}
      onRevealPath={path => setSection(getFieldSection(path))}
      renderPreview={({ form }) =>
        section === 'interactions' ? (
          <InteractionPreview drugId={drugId} body={form.values} />
        ) : (
          <DrugPreview body={form.values} />
        )
      }
    >
      {fieldsProps => (
        <>
          <Group>
            <SegmentedControl
              aria-label={t('sectionsLabel')}
              value={section}
              data={EDITOR_SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
              onChange={setSection}
            />
          </Group>
          <SectionFields {...fieldsProps} />
        </>
      )}
    </ContentEditor>
  );
}
