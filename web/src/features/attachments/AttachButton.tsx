import { ActionIcon, FileButton } from '@mantine/core';
import { ATTACHMENT_KINDS_BY_PARENT } from '@senda/domain';
import { Paperclip } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAcceptedTypes } from './fileChecks';
import type { AttachmentDraft } from './useAttachmentDraft';

export function AttachButton({ draft }: { draft: AttachmentDraft }): ReactNode {
  const { t } = useTranslation('attachments');
  const resetRef = useRef<() => void>(null);

  function addFiles(files: File[]): void {
    draft.addFiles(files);
    // An input reports no change when the same file is chosen again.
    resetRef.current?.();
  }

  return (
    <FileButton
      multiple
      accept={getAcceptedTypes(ATTACHMENT_KINDS_BY_PARENT.message)}
      resetRef={resetRef}
      onChange={addFiles}
    >
      {buttonProps => (
        <ActionIcon
          {...buttonProps}
          variant="default"
          size={44}
          aria-label={t('attach')}
          disabled={!draft.canAdd}
        >
          <Paperclip size={20} />
        </ActionIcon>
      )}
    </FileButton>
  );
}
