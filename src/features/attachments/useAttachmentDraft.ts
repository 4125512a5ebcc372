import { MAX_ATTACHMENTS_PER_RECORD, type AttachmentParentType } from '@senda/domain';
import { useEffect, useState } from 'react';
import { getErrorCode } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import type { PickedFile } from '../../shared/services/fileServices';
import { useToast } from '../../shared/ui';
import { useRuntime } from '../runtime/RuntimeContext';
import { useSession } from '../session/hooks';
import type { LocalFile } from './localFiles';
import { prepareFile } from './prepareFile';
import { uploadFile } from './uploadFile';
import type { UploadParent } from './uploadTable';

export interface DraftItem {
  /** `sizeBytes` is 0 until the file is ready. */
  file: LocalFile;
  status: 'preparing' | 'ready' | 'uploading' | 'failed';
  progress: number;
  errorCode: string | null;
}

export interface AttachmentDraft {
  parentType: AttachmentParentType;
  items: DraftItem[];
  /** The files that are ready, for the `attachmentIds` of a report or a message. */
  ids: string[];
  isPreparing: boolean;
  remainingCount: number;
  canAdd: boolean;
  isPickerOpen: boolean;
  openPicker: () => void;
  closePicker: () => void;
  addFiles: (pickedFiles: PickedFile[]) => Promise<void>;
  removeFile: (file: LocalFile) => Promise<void>;
  /** Queues the files of `ids`. It never rejects, so that a failed file cannot fail its report. */
  enqueue: () => Promise<void>;
  /** Uploads the files of `ids` at once and deletes them, for a professional, who has no queue. */
  upload: (patientId: string) => Promise<void>;
}

/**
 * Holds the files that the user has chosen for a report or a message that is not saved yet.
 * A patient's files are stored under `parentId`, and so survive a restart.
 */
export function useAttachmentDraft(
  { parentType, parentId }: UploadParent,
  maxFileCount: number = MAX_ATTACHMENTS_PER_RECORD,
): AttachmentDraft {
  const services = useServices();
  const { api, uploads } = useRuntime();
  const { showErrorToast } = useToast();
  const isPersistent = useSession().account?.kind === 'patient';
  const [removedIds] = useState(() => new Set<string>());
  const [items, setItems] = useState<DraftItem[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const readyFiles = items
    .filter(({ status }) => status === 'ready' || status === 'uploading')
    .map(({ file }) => file);
  const ids = readyFiles.map(file => file.id);
  const remainingCount = maxFileCount - items.filter(({ status }) => status !== 'failed').length;

  useEffect(() => {
    function restoreFiles(files: LocalFile[]): void {
      for (const file of files) {
        setItems(currentItems =>
          currentItems.some(item => item.file.id === file.id)
            ? currentItems
            : [...currentItems, { file, status: 'ready', progress: 1, errorCode: null }],
        );
      }
    }
    uploads.listDraftFiles(parentId).then(restoreFiles, showErrorToast);
  }, [uploads, parentId, showErrorToast]);

  function updateItem(id: string, changes: Partial<DraftItem>): void {
    setItems(currentItems =>
      currentItems.map(item => (item.file.id === id ? { ...item, ...changes } : item)),
    );
  }

  function clearSubmittedItems(): void {
    setItems(currentItems =>
      currentItems.filter(item => item.status !== 'failed' && !ids.includes(item.file.id)),
    );
  }

  async function addFiles(pickedFiles: PickedFile[]): Promise<void> {
    if (pickedFiles.length > remainingCount) {
      showErrorToast('too_many_attachments');
    }
    const acceptedFiles = pickedFiles
      .slice(0, remainingCount)
      .map(file => ({ ...file, id: services.createUuid() }));
    const newItems = acceptedFiles.map(({ id, kind, fileName }): DraftItem => ({
      file: { id, kind, fileName, sizeBytes: 0 },
      status: 'preparing',
      progress: 0,
      errorCode: null,
    }));
    setItems(currentItems => [...currentItems, ...newItems]);
    // One at a time: each decoded camera photo takes tens of megabytes.
    for (const { id, ...pickedFile } of acceptedFiles) {
      try {
        const file = await prepareFile(services, id, pickedFile, progress =>
          updateItem(id, { progress }),
        );
        if (isPersistent) {
          await uploads.addDraftFile(file, { parentType, parentId });
        }
        // A file that was removed during its compression must not return after a restart.
        if (removedIds.has(id)) {
          await removeFile(file);
        }
        updateItem(id, { file, status: 'ready' });
      } catch (error) {
        updateItem(id, { status: 'failed', errorCode: getErrorCode(error) ?? 'file_unreadable' });
      }
    }
  }

  async function removeFile(file: LocalFile): Promise<void> {
    setItems(currentItems => currentItems.filter(item => item.file.id !== file.id));
    removedIds.add(file.id);
    await uploads.deleteDraftFiles([file]);
  }

  async function enqueueFiles(): Promise<void> {
    clearSubmittedItems();
    if (readyFiles.length > 0) {
      await uploads
        .addFiles(readyFiles, { parentType, parentId })
        .catch(() => showErrorToast('attachments_not_saved'));
    }
  }

  async function uploadFiles(patientId: string): Promise<void> {
    for (const file of readyFiles) {
      updateItem(file.id, { status: 'uploading', progress: 0 });
      await uploadFile(api, services.fileStorage, {
        file,
        target: { patientId, parentType, parentId },
        onProgress: progress => updateItem(file.id, { progress }),
      }).finally(() => updateItem(file.id, { status: 'ready' }));
    }
    clearSubmittedItems();
    // A failure must not cost the message; `useFileCleanup` deletes what is left.
    await Promise.allSettled(readyFiles.map(removeFile));
  }

  return {
    parentType,
    items,
    ids,
    isPreparing: items.some(({ status }) => status === 'preparing'),
    remainingCount,
    canAdd: remainingCount > 0,
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
    addFiles,
    removeFile,
    enqueue: enqueueFiles,
    upload: uploadFiles,
  };
}
