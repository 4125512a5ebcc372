import { ActionIcon, Button, Group, Modal, Skeleton, Text } from '@mantine/core';
import type { StoredFile } from '@senda/domain';
import { ChevronLeft, ChevronRight, Download, Maximize2, VideoOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState } from '../../shared/ui';
import classes from './attachments.module.css';
import { useFileUrl, type FileOwner } from './useFileUrl';

function FileContent({ file, url }: { file: StoredFile; url: string }): ReactNode {
  const { t } = useTranslation('attachments');
  const [isUnplayable, setIsUnplayable] = useState(false);

  if (file.kind === 'image') {
    return <img src={url} alt={t('kinds.image')} className={classes.content} />;
  }
  if (file.kind === 'pdf') {
    return <iframe src={url} title={file.fileName} className={classes.content} />;
  }
  return isUnplayable ? (
    <EmptyState
      icon={VideoOff}
      title={t('viewer.unplayable')}
      description={t('viewer.unplayableHint')}
    />
  ) : (
    <video
      src={url}
      aria-label={t('kinds.video')}
      controls
      className={classes.content}
      onError={() => setIsUnplayable(true)}
    />
  );
}

interface FileViewerProps {
  owner: FileOwner;
  files: StoredFile[];
  /** Null closes the viewer. */
  openId: string | null;
  onOpenIdChange: (id: string | null) => void;
}

export function FileViewer({ owner, files, openId, onOpenIdChange }: FileViewerProps): ReactNode {
  const { t } = useTranslation('attachments');
  const urlQuery = useFileUrl(owner, openId, 'full');
  const index = files.findIndex(({ id }) => id === openId);
  const file = files[index];

  function showAdjacentFile(offset: number): void {
    onOpenIdChange(files.at((index + offset) % files.length)?.id ?? null);
  }

  return (
    <Modal
      opened={file !== undefined}
      onClose={() => onOpenIdChange(null)}
      size="60rem"
      title={file && (file.kind === 'pdf' ? file.fileName : t(`kinds.${file.kind}`))}
    >
      {file && (
        <QueryState query={urlQuery} skeleton={<Skeleton height="68dvh" radius={16} />}>
          {url => <FileContent key={file.id} file={file} url={url} />}
        </QueryState>
      )}
      <Group mt="md" gap="sm">
        {files.length > 1 && (
          <>
            <ActionIcon
              variant="default"
              size={40}
              aria-label={t('viewer.previous')}
              onClick={() => showAdjacentFile(-1)}
            >
              <ChevronLeft size={20} />
            </ActionIcon>
            <Text aria-live="polite">
              {t('viewer.position', { position: index + 1, total: files.length })}
            </Text>
            <ActionIcon
              variant="default"
              size={40}
              aria-label={t('viewer.next')}
              onClick={() => showAdjacentFile(1)}
            >
              <ChevronRight size={20} />
            </ActionIcon>
          </>
        )}
        {urlQuery.data && (
          <Group gap="sm" ml="auto">
            <Button
              component="a"
              href={urlQuery.data}
              target="_blank"
              variant="default"
              leftSection={<Maximize2 size={18} />}
            >
              {t('viewer.fullSize')}
            </Button>
            <Button
              component="a"
              href={urlQuery.data}
              download={file?.fileName}
              variant="default"
              leftSection={<Download size={18} />}
            >
              {t('viewer.download')}
            </Button>
          </Group>
        )}
      </Group>
    </Modal>
  );
}
