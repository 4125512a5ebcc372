import { isApiError } from '@senda/api-client';
import type { FileStorage } from '../../shared/services/fileServices';
import type { Core } from '../runtime/core';
import type { ClearDataRequest } from '../runtime/lifecycle';
import { selectPendingOperations } from '../sync/syncSlice';
import { FileError } from './fileError';
import { clearDirectory, getFileLocation, moveLocalFile, type LocalFile } from './localFiles';
import { uploadFile } from './uploadFile';
import {
  deleteDraftUpload,
  deleteUserUploads,
  listAllUnsentUploads,
  listUserUploads,
  saveUpload,
  setUploadStatus,
  type Upload,
  type UploadParent,
} from './uploadTable';

/** Statuses that concern the file itself. After any other failure the upload is tried again. */
const FILE_REFUSAL_STATUSES = [400, 409, 413, 415, 422];

export interface UploadProgress {
  id: string;
  fraction: number;
}

export interface UploadQueue {
  /** Resolves once the files and their rows are on disk. It never awaits the network. */
  addFiles: (files: LocalFile[], parent: UploadParent) => Promise<void>;
  /** Stores a file durably without sending it, until `addFiles` or `deleteDraftFiles` names it. */
  addDraftFile: (file: LocalFile, parent: UploadParent) => Promise<void>;
  listDraftFiles: (parentId: string) => Promise<LocalFile[]>;
  deleteDraftFiles: (files: LocalFile[]) => Promise<void>;
  retryUpload: (id: string) => Promise<void>;
  /** Null while no upload is running. */
  getProgress: () => UploadProgress | null;
  subscribeToProgress: (listener: () => void) => () => void;
}

function getRefusalCode(error: unknown): string | null {
  const isRefusal =
    error instanceof FileError ||
    (isApiError(error) && FILE_REFUSAL_STATUSES.includes(error.status));
  return isRefusal ? error.code : null;
}

/** Uploads the patient's files one at a time, each after the operation that names it. */
export function createUploadQueue(core: Core, storage: FileStorage): UploadQueue {
  const { database, records } = core;
  const listeners = new Set<() => void>();
  let progress: UploadProgress | null = null;

  function setProgress(nextProgress: UploadProgress | null): void {
    progress = nextProgress;
    listeners.forEach(listener => listener());
  }

  async function listOwnUploads(status: Upload['status']): Promise<Upload[]> {
    const userId = core.getUserId();
    return userId === null ? [] : listUserUploads(database, userId, status);
  }

  async function storeFile(upload: Omit<Upload, 'errorCode'>): Promise<void> {
    const userId = core.getUserId();
    if (userId === null) {
      throw new Error('Uploads cannot be stored while nobody is signed in');
    }
    await saveUpload(database, userId, upload);
    await moveLocalFile(storage, upload.file, 'cache', 'uploads');
  }

  /** Covers an app that was killed between saving a report or message and queuing its files. */
  async function queueSubmittedDrafts(): Promise<void> {
    for (const { file, parent } of await listOwnUploads('draft')) {
      const record = await records.getStore().getRecord(parent.parentType, parent.parentId);
      if (record?.attachmentIds.includes(file.id)) {
        await storeFile({ file, parent, status: 'pending' });
      }
    }
  }

  async function findNextUpload(): Promise<Upload | undefined> {
    const uploads = await listOwnUploads('pending');
    const blockedIds = selectPendingOperations(core.reduxStore.getState()).flatMap(({ payload }) =>
      'attachmentIds' in payload ? payload.attachmentIds : [],
    );
    // Smallest first, so that a long video on a weak signal does not hold back the photos.
    return uploads
      .filter(({ file }) => !blockedIds.includes(file.id))
      .sort((first, second) => first.file.sizeBytes - second.file.sizeBytes)[0];
  }

  async function sendUpload({ file, parent }: Upload): Promise<void> {
    setProgress({ id: file.id, fraction: 0 });
    try {
      await uploadFile(core.api, storage, {
        file,
        target: parent,
        onProgress: fraction => setProgress({ id: file.id, fraction }),
      });
      await moveLocalFile(storage, file, 'uploads', 'cache');
      await setUploadStatus(database, file.id, 'sent');
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      if (refusalCode === null) {
        throw error;
      }
      await setUploadStatus(database, file.id, 'refused', refusalCode);
    }
    await records.notifyChange();
  }

  async function sendPendingUploads(): Promise<void> {
    await queueSubmittedDrafts();
    try {
      for (let upload = await findNextUpload(); upload; upload = await findNextUpload()) {
        await sendUpload(upload);
      }
    } finally {
      setProgress(null);
    }
  }

  async function clearData({ userId, keepsUnsent }: ClearDataRequest): Promise<void> {
    await deleteUserUploads(database, userId, keepsUnsent);
    await clearDirectory(
      storage,
      'uploads',
      (await listAllUnsentUploads(database)).map(({ file }) => file),
    );
    await clearDirectory(storage, 'cache');
  }

  core.lifecycle.register({
    afterPush: sendPendingUploads,
    countUnsent: async () => (await listOwnUploads('pending')).length,
    clearData,
  });

  return {
    addFiles: async (files, parent) => {
      for (const file of files) {
        await storeFile({ file, parent, status: 'pending' });
      }
      core.sync.requestSync();
      await records.notifyChange();
    },
    addDraftFile: (file, parent) => storeFile({ file, parent, status: 'draft' }),
    listDraftFiles: async parentId => {
      await queueSubmittedDrafts();
      const drafts = await listOwnUploads('draft');
      return drafts.filter(({ parent }) => parent.parentId === parentId).map(({ file }) => file);
    },
    deleteDraftFiles: async files => {
      for (const file of files) {
        await deleteDraftUpload(database, file.id);
        await storage.deleteFile(getFileLocation(file, 'uploads'));
        await storage.deleteFile(getFileLocation(file, 'cache'));
      }
    },
    retryUpload: async id => {
      await setUploadStatus(database, id, 'pending');
      core.sync.requestSync();
      await records.notifyChange();
    },
    getProgress: () => progress,
    subscribeToProgress: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
