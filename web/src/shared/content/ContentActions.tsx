import { Button, Group, Text } from '@mantine/core';
import { contentDefinitions, type ContentKind } from '@senda/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';
import type { ContentEntry } from './contentApi';
import type { ContentDraft } from './useContentDraft';
import { WithdrawalButton } from './WithdrawalButton';

interface ContentActionsProps<Kind extends ContentKind> {
  kind: Kind;
  entry: ContentEntry<Kind>;
  draft: ContentDraft<Kind>;
  /** Each shows what blocks its action, and returns whether the action may go ahead. */
  checkCanSave: () => boolean;
  checkCanPublish: () => boolean;
}

export function ContentActions<Kind extends ContentKind>({
  kind,
  entry,
  draft,
  checkCanSave,
  checkCanPublish,
}: ContentActionsProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'publish' | 'discard' | null>(null);
  const { isDirty, saving, publishing, discarding } = draft;
  const closeDialog = (): void => setDialog(null);

  return (
    <Group gap="sm" justify="flex-end" ml="auto">
      {isDirty && <Text c="dimmed">{t('content.unsaved')}</Text>}
      {entry.published && !contentDefinitions[kind].isRequired?.(entry.key) && (
        <WithdrawalButton
          kind={kind}
          contentKey={entry.key}
          isWithdrawn={entry.published.isWithdrawn}
        />
      )}
      {entry.draft && (
        <Button variant="subtle" color="danger" onClick={() => setDialog('discard')}>
          {t('content.discardDraft')}
        </Button>
      )}
      <Button
        variant="default"
        disabled={!isDirty}
        loading={saving.isPending}
        onClick={() => checkCanSave() && saving.mutate()}
      >
        {t('content.saveDraft')}
      </Button>
      <Button
        disabled={saving.isPending || (!isDirty && !entry.draft)}
        onClick={() => checkCanPublish() && setDialog('publish')}
      >
        {t('content.publish')}
      </Button>
      <ConfirmDialog
        opened={dialog === 'publish'}
        title={t('content.publishTitle', {
          version: (entry.published?.version ?? 0) + (isDirty || entry.draft ? 1 : 0),
        })}
        confirmLabel={t('content.publish')}
        isPending={publishing.isPending}
        onConfirm={() => publishing.mutate(undefined, { onSettled: closeDialog })}
        onClose={closeDialog}
      >
        {t('content.publishMessage')}
      </ConfirmDialog>
      <ConfirmDialog
        opened={dialog === 'discard'}
        title={t('content.discardTitle')}
        confirmLabel={t('content.discardDraft')}
        isDestructive
        isPending={discarding.isPending}
        onConfirm={() => discarding.mutate(undefined, { onSettled: closeDialog })}
        onClose={closeDialog}
      >
        {t(entry.published ? 'content.discardMessage' : 'content.discardUnpublishedMessage')}
      </ConfirmDialog>
    </Group>
  );
}
