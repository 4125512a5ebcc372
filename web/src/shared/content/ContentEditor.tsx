import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import {
  contentDefinitions,
  type ContentBodyOf,
  type ContentIssue,
  type ContentKind,
} from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { queryKeys } from '../api';
import { UnsavedChangesGuard, useSchemaValidator } from '../forms';
import { Banner, FormSkeleton, PageHeader, QueryState, SectionCard } from '../ui';
import { ContentActions } from './ContentActions';
import { fetchEntry, type ContentEntry } from './contentApi';
import classes from './ContentEditor.module.css';
import { ContentStatus } from './ContentStatus';
import { focusField } from './focusField';
import { IssueList, type DescribedIssue } from './IssueList';
import { useCanEditContent } from './useCanEditContent';
import { useContentDraft } from './useContentDraft';

export interface ContentFieldsProps<Kind extends ContentKind> {
  /** A controlled form. Its `getInputProps` disables the input when `isReadOnly`. */
  form: UseFormReturnType<ContentBodyOf<Kind>>;
  /** True when the form's values could be published. */
  isValid: boolean;
  isReadOnly: boolean;
}

interface ContentEditorProps<Kind extends ContentKind> {
  kind: Kind;
  contentKey: string;
  /** Omit it when the surrounding page already has a header. */
  header?: { backTo: string; getTitle: (body: ContentBodyOf<Kind>) => string };
  describeIssue: (issue: ContentIssue, body: ContentBodyOf<Kind>) => string;
  /** Names the part of the form that a dotted path is in, such as "Question 2". */
  describePath?: (path: string, body: ContentBodyOf<Kind>) => string | undefined;
  /** Opens the tab or section that holds `path`, before its field is focused. */
  onRevealPath?: (path: string) => void;
  renderPreview?: (props: ContentFieldsProps<Kind>) => ReactNode;
  children: (props: ContentFieldsProps<Kind>, entry: ContentEntry<Kind>) => ReactNode;
}

/** The frame of a content editor: loading, draft, the validator's messages and publishing. */
export function ContentEditor<Kind extends ContentKind>(
  props: ContentEditorProps<Kind>,
): ReactNode {
  const { t } = useTranslation();
  const { kind, contentKey, header } = props;
  const entryQuery = useQuery({
    queryKey: queryKeys.content('entry', kind, contentKey),
    queryFn: () => fetchEntry(kind, contentKey),
    // The form starts from the first data it gets, which must not be a cached copy.
    gcTime: 0,
  });
  const skeleton = (
    <div className={classes.columns}>
      <SectionCard>
        <FormSkeleton fieldCount={6} />
      </SectionCard>
      <SectionCard>
        <FormSkeleton fieldCount={3} />
      </SectionCard>
    </div>
  );

  return (
    <>
      {header && !entryQuery.data && (
        <PageHeader title={t(`content.kinds.${kind}`)} backTo={header.backTo} />
      )}
      <QueryState query={entryQuery} skeleton={skeleton}>
        {entry => <LoadedEditor key={contentKey} {...props} entry={entry} />}
      </QueryState>
    </>
  );
}

function LoadedEditor<Kind extends ContentKind>({
  kind,
  entry,
  header,
  describeIssue,
  describePath,
  onRevealPath,
  renderPreview,
  children,
}: ContentEditorProps<Kind> & { entry: ContentEntry<Kind> }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const isReadOnly = !useCanEditContent(kind);
  const draft = useContentDraft(kind, entry, {
    isReadOnly,
    onDeleted: () => void navigate(header?.backTo ?? '/'),
  });
  const { form } = draft;
  const body = form.values;
  const { schema, findIssues } = contentDefinitions[kind];
  const validateShape = useSchemaValidator(schema);

  function toDescribedIssue(path: string, message: string): DescribedIssue {
    return { path, message, location: describePath?.(path, body) };
  }

  const shapeIssues = Object.entries(validateShape(body)).map(([path, message]) =>
    toDescribedIssue(path, message),
  );
  // The publishing rules assume a well-formed body.
  const issues =
    shapeIssues.length > 0
      ? shapeIssues
      : findIssues(body, entry.key, entry.starterBody).map(issue =>
          toDescribedIssue(issue.path, describeIssue(issue, body)),
        );
  const fieldsProps = { form, isValid: issues.length === 0, isReadOnly };

  function showIssue(path: string): void {
    form.setErrors(Object.fromEntries(issues.map(issue => [issue.path, issue.message])));
    onRevealPath?.(path);
    requestAnimationFrame(() => focusField(path));
  }

  function checkNoIssues([firstIssue]: DescribedIssue[]): boolean {
    if (firstIssue) {
      showIssue(firstIssue.path);
    }
    return !firstIssue;
  }

  return (
    <>
      {header && (
        <PageHeader title={header.getTitle(body) || t('content.untitled')} backTo={header.backTo} />
      )}
      <Paper className={classes.toolbar}>
        <Group justify="space-between" gap="sm" mih={40}>
          <ContentStatus entry={entry} />
          {isReadOnly ? (
            <Text c="dimmed">{t('content.readOnly')}</Text>
          ) : (
            <ContentActions
              kind={kind}
              entry={entry}
              draft={draft}
              checkCanSave={() => checkNoIssues(shapeIssues)}
              checkCanPublish={() => checkNoIssues(issues)}
            />
          )}
        </Group>
      </Paper>
      {draft.isOutdated && (
        <Banner
          tone="warning"
          actions={
            <>
              {draft.isDirty && (
                <Button variant="default" onClick={draft.keepOwnChanges}>
                  {t('content.keepOwnChanges')}
                </Button>
              )}
              <Button onClick={draft.loadLatest}>{t('content.loadLatest')}</Button>
            </>
          }
        >
          {t('content.outdated')}
        </Banner>
      )}
      <div className={classes.columns}>
        <Stack miw={0}>{children(fieldsProps, entry)}</Stack>
        <Stack className={classes.sidePanel}>
          <IssueList issues={issues} onSelect={showIssue} />
          {renderPreview?.(fieldsProps)}
        </Stack>
      </div>
      <UnsavedChangesGuard isDirty={draft.isDirty && !isReadOnly} />
    </>
  );
}
