import { Group } from '@mantine/core';
import type { ContentKind } from '@senda/domain';
import { Check, EyeOff, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../ui';
import type { ContentEntry } from './contentApi';

export function ContentStatus<Kind extends ContentKind>({
  entry,
}: {
  entry: ContentEntry<Kind>;
}): ReactNode {
  const { t } = useTranslation();
  const { published, draft } = entry;

  return (
    <Group gap={6}>
      {published?.isWithdrawn && (
        <StatusBadge tone="neutral" icon={EyeOff}>
          {t('content.withdrawn', { version: published.version })}
        </StatusBadge>
      )}
      {published && !published.isWithdrawn && (
        <StatusBadge tone="success" icon={Check}>
          {t('content.published', { version: published.version })}
        </StatusBadge>
      )}
      {published?.isStarterContent && (
        <StatusBadge tone="neutral">{t('content.starter')}</StatusBadge>
      )}
      {draft && (
        <StatusBadge tone="warning" icon={Pencil}>
          {t('content.draft')}
        </StatusBadge>
      )}
    </Group>
  );
}
