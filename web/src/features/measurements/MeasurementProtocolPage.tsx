import { MEASUREMENT_NAMES, MEASUREMENT_PROTOCOL_KEY, MEASUREMENT_TYPES } from '@senda/domain';
import { Chip, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentEditor } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import { MeasurementTypeFields, SharedTextFields } from './ProtocolFields';
import { findProtocolSection, type ProtocolSectionName } from './protocolLayout';
import { ProtocolPreview } from './ProtocolPreview';

const SECTION_NAMES: ProtocolSectionName[] = [...MEASUREMENT_TYPES, 'shared'];

export function MeasurementProtocolPage(): ReactNode {
  const { t } = useTranslation('measurements');
  const { localize } = useFormat();
  const url = useUrlState();
  const section = url.getOption('section', ['temperature', ...SECTION_NAMES]);
  const issueMessages: Record<string, string> = t('editor.issues', { returnObjects: true });

  function getSectionLabel(name: ProtocolSectionName): string {
    return name === 'shared' ? t('editor.sharedTexts') : localize(MEASUREMENT_NAMES[name]);
  }

  return (
    <ContentEditor
      kind="measurementProtocol"
      contentKey={MEASUREMENT_PROTOCOL_KEY}
      describeIssue={({ code }) => issueMessages[code] ?? t('editor.unknownIssue')}
      describePath={path => getSectionLabel(findProtocolSection(path))}
      onRevealPath={path => url.update({ section: findProtocolSection(path) })}
      renderPreview={({ form }) => <ProtocolPreview protocol={form.values} section={section} />}
    >
      {({ form }) => (
        <>
          <Chip.Group
            multiple={false}
            value={section}
            onChange={name => url.update({ section: name })}
          >
            <Group gap="xs" role="radiogroup" aria-label={t('table.type')}>
              {SECTION_NAMES.map(name => (
                <Chip
                  key={name}
                  name="section"
                  value={name}
                  variant={name === section ? 'filled' : 'outline'}
                >
                  {getSectionLabel(name)}
                </Chip>
              ))}
            </Group>
          </Chip.Group>
          {section === 'shared' ? (
            <SharedTextFields form={form} />
          ) : (
            <MeasurementTypeFields form={form} type={section} />
          )}
        </>
      )}
    </ContentEditor>
  );
}
