import { UnstyledButton } from '@mantine/core';
import type { StoredFile } from '@senda/domain';
import { CirclePlay, Image } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './attachments.module.css';
import { FileSummary } from './FileSummary';
import { useFileUrl, type FileOwner } from './useFileUrl';

interface FileItemProps {
  owner: FileOwner;
  file: StoredFile;
  /** Names the tile of a photo or a video. A PDF is a card that shows its file name. */
  tileLabel: string;
  tileSize: number;
  onOpen: () => void;
}

export function FileItem({ owner, file, tileLabel, tileSize, onOpen }: FileItemProps): ReactNode {
  const { data: thumbnailUrl } = useFileUrl(
    owner,
    file.kind === 'image' ? file.id : null,
    'thumbnail',
  );
  const Icon = file.kind === 'video' ? CirclePlay : Image;

  return file.kind === 'pdf' ? (
    <UnstyledButton className={classes.card} onClick={onOpen}>
      <FileSummary file={file} />
    </UnstyledButton>
  ) : (
    <UnstyledButton
      className={classes.tile}
      w={tileSize}
      h={tileSize}
      aria-label={tileLabel}
      onClick={onOpen}
    >
      {thumbnailUrl ? <img src={thumbnailUrl} alt="" /> : <Icon size={32} strokeWidth={1.6} />}
    </UnstyledButton>
  );
}
