import { isApiError } from '@senda/api-client';
import type { FileStorage } from '../../shared/services/fileServices';
import type { Core } from '../runtime/core';
import type { ClearDataRequest } from '../runtime/lifecycle';
import { selectPendingOperations } from '../sync/syncSlice';
import { FileError } from './fileError';
import { clearDirectory, moveLocalFile, type LocalFile } from './localFiles';
import { uploadFile } from './uploadFile';
import {
  deleteUserUploads,
  insertUpload,
  listAllUnsentUploads,
  listPendingUploads,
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

  async function listOwnPendingUploads(): Promise<Upload[]> {
    const userId = core.getUserId();
    return userId === null ? [] : listPendingUploads(database, userId);
  }

  async function findNextUpload(): Promise<Upload | undefined> {
    const uploads = await listOwnPendingUploads();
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
    countUnsent: async () => (await listOwnPendingUploads()).length,
    clearData,
  });

  return {
    addFiles: async (files, parent) => {
      const userId = core.getUserId();
      if (userId === null) {
        throw new Error('Uploads cannot be queued while nobody is signed in');
      }
      for (const file of files) {
        await moveLocalFile(storage, file, 'cache', 'uploads');
        await insertUpload(database, userId, file, parent);
      }
      core.sync.requestSync();
      await records.notifyChange();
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
