import { Group, Skeleton, Text, UnstyledButton } from '@mantine/core';
import { fetchAttachment } from '@senda/api-client';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { CloudOff, RotateCw } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../shared/api';
import { IconCircle } from '../../shared/ui';
import classes from './attachments.module.css';
import { FileItem } from './FileItem';
import { FileViewer } from './FileViewer';

interface AttachmentListProps {
  ids: string[];
  /** The side of a thumbnail, in pixels. */
  size?: number;
}

export function AttachmentList({ ids, size = 112 }: AttachmentListProps): ReactNode {
  const { t } = useTranslation('attachments');
  const [openId, setOpenId] = useState<string | null>(null);
  const queries = useQueries({
    queries: ids.map(id =>
      queryOptions({
        queryKey: queryKeys.worklist('attachment', id),
        queryFn: () => fetchAttachment(api, id),
        staleTime: query => (query.state.data ? 'static' : 0),
      }),
    ),
  });

  return (
    <Group gap="xs" align="flex-start">
      {queries.map(({ data: file, isPending, isError, refetch }, index) => {
        if (isPending) {
          return <Skeleton key={ids[index]} width={size} height={size} radius={16} />;
        }
        return file ? (
          <FileItem
            key={file.id}
            owner="patient"
            file={file}
            tileLabel={t('position', {
              kind: t(`kinds.${file.kind}`),
              position: index + 1,
              total: ids.length,
            })}
            tileSize={size}
            onOpen={() => setOpenId(file.id)}
          />
        ) : (
          <UnstyledButton key={ids[index]} className={classes.card} onClick={() => void refetch()}>
            <IconCircle icon={isError ? RotateCw : CloudOff} tone="warning" size={40} />
            <Text>{t(isError ? 'loadFailed' : 'notReceived')}</Text>
          </UnstyledButton>
        );
      })}
      <FileViewer
        owner="patient"
        files={queries.flatMap(({ data }) => data ?? [])}
        openId={openId}
        onOpenIdChange={setOpenId}
      />
    </Group>
  );
}
