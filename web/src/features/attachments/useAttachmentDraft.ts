import { ATTACHMENT_KINDS_BY_PARENT, MAX_ATTACHMENTS_PER_RECORD } from '@senda/domain';
import { useState } from 'react';
import { api, useErrorMessage } from '../../shared/api';
import { showErrorToast } from '../../shared/ui';
import { createUploadBody, findFileIssue } from './fileChecks';

interface DraftItem {
  id: string;
  file: File;
}

export interface AttachmentDraft {
  items: DraftItem[];
  ids: string[];
  canAdd: boolean;
  isUploading: boolean;
  /** The running upload and its fraction, from 0 to 1. */
  progress: { id: string; fraction: number } | null;
  addFiles: (files: File[]) => void;
  removeFile: (id: string) => void;
  /** Safe to repeat after a failure: the server stores each id once. */
  upload: (target: { patientId: string; parentId: string }) => Promise<void>;
  clear: () => void;
}

/** Holds the files of a message that is not sent yet. */
export function useAttachmentDraft(): AttachmentDraft {
  const getErrorMessage = useErrorMessage();
  const [items, setItems] = useState<DraftItem[]>([]);
  const [progress, setProgress] = useState<AttachmentDraft['progress']>(null);

  function addFiles(files: File[]): void {
    const nextItems = [...items];
    for (const file of files) {
      const issue =
        nextItems.length < MAX_ATTACHMENTS_PER_RECORD
          ? findFileIssue(file, ATTACHMENT_KINDS_BY_PARENT.message)
          : 'too_many_attachments';
      if (issue) {
        showErrorToast(`${file.name}: ${getErrorMessage(issue)}`);
      } else {
        nextItems.push({ id: crypto.randomUUID(), file });
      }
    }
    setItems(nextItems);
  }

  async function uploadFiles(target: { patientId: string; parentId: string }): Promise<void> {
    try {
      for (const { id, file } of items) {
        setProgress({ id, fraction: 0 });
        await api.post('/attachments', {
          query: { ...target, id, parentType: 'message' },
          body: createUploadBody(file),
          timeoutMs: 0,
          // A progress event can arrive after the response, and must not restart the indicator.
          onUploadProgress: fraction =>
            setProgress(current => (current?.id === id ? { id, fraction } : current)),
        });
      }
    } finally {
      setProgress(null);
    }
  }

  return {
    items,
    ids: items.map(item => item.id),
    canAdd: items.length < MAX_ATTACHMENTS_PER_RECORD && progress === null,
    isUploading: progress !== null,
    progress,
    addFiles,
    removeFile: id => setItems(items.filter(item => item.id !== id)),
    upload: uploadFiles,
    clear: () => setItems([]),
  };
}
