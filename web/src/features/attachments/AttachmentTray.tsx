import { CloseButton, Group, Progress } from '@mantine/core';
import { ATTACHMENT_KINDS_BY_PARENT, findAttachmentKind } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './attachments.module.css';
import { FileSummary } from './FileSummary';
import type { AttachmentDraft } from './useAttachmentDraft';

export function AttachmentTray({ draft }: { draft: AttachmentDraft }): ReactNode {
  const { t } = useTranslation('attachments');

  if (draft.items.length === 0) {
    return null;
  }
  return (
    <Group gap="xs">
      {draft.items.map(({ id, file }) => {
        const kind = findAttachmentKind(file.type, ATTACHMENT_KINDS_BY_PARENT.message) ?? 'pdf';
        return (
          <div key={id} className={classes.card}>
            <FileSummary file={{ kind, fileName: file.name, sizeBytes: file.size }}>
              {draft.progress?.id === id && (
                <Progress
                  value={draft.progress.fraction * 100}
                  size="sm"
                  mt={4}
                  aria-label={t('uploading')}
                />
              )}
            </FileSummary>
            <CloseButton
              aria-label={t('remove', { name: file.name })}
              disabled={draft.isUploading}
              onClick={() => draft.removeFile(id)}
            />
          </div>
        );
      })}
    </Group>
  );
}
