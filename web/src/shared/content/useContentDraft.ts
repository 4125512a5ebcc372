import { useForm, type UseFormReturnType } from '@mantine/form';
import { ApiError } from '@senda/api-client';
import type { ContentBodyOf, ContentKind } from '@senda/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../api';
import {
  discardDraft,
  fetchEntry,
  getLatestBody,
  isSameRevision,
  publishDraft,
  saveDraft,
  type ContentEntry,
} from './contentApi';

export interface ContentDraft<Kind extends ContentKind> {
  form: UseFormReturnType<ContentBodyOf<Kind>>;
  isDirty: boolean;
  /** A colleague saved or published after this form was loaded. */
  isOutdated: boolean;
  saving: UseMutationResult<void, Error, void>;
  publishing: UseMutationResult<void, Error, void>;
  discarding: UseMutationResult<void, Error, void>;
  loadLatest: () => void;
  keepOwnChanges: () => void;
}

/** Holds the form of one item. `entry` is the server's current state, which may move on meanwhile. */
export function useContentDraft<Kind extends ContentKind>(
  kind: Kind,
  entry: ContentEntry<Kind>,
  { isReadOnly, onDeleted }: { isReadOnly: boolean; onDeleted: () => void },
): ContentDraft<Kind> {
  const { t } = useTranslation();
  const [baseEntry, setBaseEntry] = useState(entry);
  const form = useForm<ContentBodyOf<Kind>>({
    initialValues: getLatestBody(entry),
    enhanceGetInputProps: () => (isReadOnly ? { disabled: true } : {}),
  });

  function loadEntry(nextEntry: ContentEntry<Kind>): void {
    setBaseEntry(nextEntry);
    form.setInitialValues(getLatestBody(nextEntry));
    form.reset();
  }

  async function saveForm(): Promise<void> {
    const body = form.getValues();
    if (!isSameRevision(await fetchEntry(kind, entry.key), baseEntry)) {
      throw new ApiError(
        409,
        'content_changed',
        `${kind} ${entry.key} changed after it was loaded`,
      );
    }
    setBaseEntry(await saveDraft(kind, entry.key, body));
    form.resetDirty(body);
  }

  const saving = useApiMutation({ mutationFn: saveForm, successMessage: t('content.draftSaved') });
  const publishing = useApiMutation({
    mutationFn: async () => {
      await saveForm();
      loadEntry(await publishDraft(kind, entry.key));
    },
    successMessage: t('content.publishSuccess'),
  });
  const discarding = useApiMutation({
    mutationFn: async () => {
      await discardDraft(kind, entry.key);
      loadEntry(entry.published ? { ...entry, draft: null } : entry);
    },
    successMessage: t('content.draftDiscarded'),
    onSuccess: entry.published ? undefined : onDeleted,
  });
  const isWriting = saving.isPending || publishing.isPending || discarding.isPending;

  return {
    form,
    // form.isDirty() tracks fields, and misses a change made by setValues or by reordering a list.
    isDirty: JSON.stringify(form.values) !== JSON.stringify(form.getInitialValues()),
    isOutdated: !isWriting && !isSameRevision(entry, baseEntry),
    saving,
    publishing,
    discarding,
    loadLatest: () => loadEntry(entry),
    keepOwnChanges: () => setBaseEntry(entry),
  };
}
