import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ApiError, isApiError } from '@senda/api-client';
import {
  contentKeySchema,
  normalizeSearchText,
  type ContentBodyOf,
  type ContentKind,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../api';
import { FormModal } from '../forms';
import { fetchEntry, saveDraft } from './contentApi';

const MAX_NAME_LENGTH = 80;

interface NewContentModalProps<Kind extends ContentKind> {
  kind: Kind;
  title: string;
  createBody: (name: string) => ContentBodyOf<Kind>;
  onClose: () => void;
}

function toContentKey(name: string): string {
  return (normalizeSearchText(name).match(/[a-z0-9]+/g) ?? []).join('-');
}

async function isKeyTaken(kind: ContentKind, key: string): Promise<boolean> {
  try {
    await fetchEntry(kind, key);
    return true;
  } catch (error) {
    if (isApiError(error, 'not_found')) {
      return false;
    }
    throw error;
  }
}

export function NewContentModal<Kind extends ContentKind>({
  kind,
  title,
  createBody,
  onClose,
}: NewContentModalProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { name: '' },
    validate: {
      name: name =>
        contentKeySchema.safeParse(toContentKey(name)).success ? null : t('validation.required'),
    },
  });
  const creation = useApiMutation({
    mutationFn: async (name: string) => {
      const key = toContentKey(name);
      if (await isKeyTaken(kind, key)) {
        throw new ApiError(409, 'content_exists', `${kind} ${key} already exists`, 'name');
      }
      return saveDraft(kind, key, createBody(name));
    },
    form,
    onSuccess: entry => navigate(entry.key),
  });

  return (
    <FormModal
      title={title}
      submitLabel={t('content.createDraft')}
      isPending={creation.isPending}
      onSubmit={form.onSubmit(({ name }) => creation.mutate(name.trim()))}
      onClose={onClose}
    >
      <TextInput
        label={t('content.name')}
        description={t('content.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormModal>
  );
}
