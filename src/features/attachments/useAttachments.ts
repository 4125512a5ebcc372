import { fetchAttachment } from '@senda/api-client';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordQuery } from '../sync/hooks';
import { useSocketEvent } from '../sync/socketHooks';
import type { LocalFile } from './localFiles';
import { findUpload, type Upload } from './uploadTable';

export interface AttachmentState extends Pick<Upload, 'errorCode'> {
  id: string;
  status: Exclude<Upload['status'], 'draft'>;
  /** Null while the server has not received the file from another device. */
  file: LocalFile | null;
}

/** Describes each id from the upload queue, the synced records or the server. Null while loading. */
export function useAttachments(ids: string[]): AttachmentState[] | null {
  const { api, database } = useRuntime();

  const { data: localStates } = useRecordQuery(['attachments', ids], store =>
    Promise.all(
      ids.map(async (id): Promise<AttachmentState> => {
        const upload = await findUpload(database, id);
        const file = upload?.file ?? (await store.getRecord('attachment', id));
        // A draft that a saved record names is about to be queued.
        const status = upload?.status === 'draft' ? 'pending' : (upload?.status ?? 'sent');
        return { id, file, status, errorCode: upload?.errorCode ?? null };
      }),
    ),
  );

  // A professional's phone has no synced records.
  const unknownIds = (localStates ?? []).filter(({ file }) => file === null).map(({ id }) => id);
  const remoteQuery = useQuery({
    queryKey: ['attachments', unknownIds],
    queryFn: () => Promise.all(unknownIds.map(id => fetchAttachment(api, id))),
    enabled: unknownIds.length > 0,
  });
  useSocketEvent('patient:changed', () => {
    if (remoteQuery.data?.includes(null)) {
      void remoteQuery.refetch();
    }
  });

  if (!localStates || remoteQuery.isLoading) {
    return null;
  }
  return localStates.map(state => ({
    ...state,
    file: state.file ?? remoteQuery.data?.find(file => file?.id === state.id) ?? null,
  }));
}

/** Returns the uploaded fraction of `id`, or null while it is not being sent. */
export function useUploadProgress(id: string): number | null {
  const { uploads } = useRuntime();
  return useSyncExternalStore(uploads.subscribeToProgress, () => {
    const progress = uploads.getProgress();
    return progress?.id === id ? progress.fraction : null;
  });
}
