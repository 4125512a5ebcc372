import { Box, Text } from '@mantine/core';
import { formatFileSize, type StoredFile } from '@senda/domain';
import { FileText, Image, Video } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { IconCircle } from '../../shared/ui';

const KIND_APPEARANCES = {
  image: { icon: Image, tone: 'primary' },
  video: { icon: Video, tone: 'accent' },
  pdf: { icon: FileText, tone: 'danger' },
} as const;

interface FileSummaryProps {
  file: Pick<StoredFile, 'kind' | 'fileName' | 'sizeBytes'>;
  children?: ReactNode;
}

/** The icon, name and size inside a file's card. */
export function FileSummary({ file, children }: FileSummaryProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { language } = useFormat();

  return (
    <>
      <IconCircle {...KIND_APPEARANCES[file.kind]} size={40} />
      <Box miw={0} flex={1}>
        <Text fw={600} truncate>
          {file.fileName}
        </Text>
        <Text size="xs" c="dimmed">
          {t(`kinds.${file.kind}`)} · {formatFileSize(file.sizeBytes, language)}
        </Text>
        {children}
      </Box>
    </>
  );
}
