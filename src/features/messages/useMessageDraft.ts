import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { z } from 'zod';
import { useServices } from '../../shared/services';
import type { Core } from '../runtime/core';
import { useRuntime } from '../runtime/RuntimeContext';

const STORAGE_KEY = 'messageDraft';

const messageDraftSchema = z.object({ messageId: z.string(), text: z.string() });
type MessageDraft = z.infer<typeof messageDraftSchema>;

/** Resolves null also for a draft whose message was saved just before the app was killed. */
async function loadMessageDraft({ records, storedValues }: Core): Promise<MessageDraft | null> {
  const draft = await storedValues.getValue('user', STORAGE_KEY, messageDraftSchema);
  return draft && !(await records.getStore().getRecord('message', draft.messageId)) ? draft : null;
}

/** Holds the message being written. With `isPersistent` it survives a restart. */
export function useMessageDraft(
  isPersistent: boolean,
): [MessageDraft, Dispatch<SetStateAction<MessageDraft>>] {
  const runtime = useRuntime();
  const { createUuid } = useServices();
  const [draft, setDraft] = useState(() => ({ messageId: createUuid(), text: '' }));
  const [isLoaded, setIsLoaded] = useState(false);

  // Storage errors are ignored here so that typing goes on. Sending the message shows them.
  useEffect(() => {
    if (isPersistent) {
      loadMessageDraft(runtime)
        .then(storedDraft => {
          setDraft(currentDraft => (currentDraft.text === '' && storedDraft) || currentDraft);
          setIsLoaded(true);
        })
        .catch(() => undefined);
    }
  }, [runtime, isPersistent]);

  useEffect(() => {
    if (isLoaded) {
      runtime.storedValues.setValue('user', STORAGE_KEY, draft).catch(() => undefined);
    }
  }, [runtime, isLoaded, draft]);

  return [draft, setDraft];
}
