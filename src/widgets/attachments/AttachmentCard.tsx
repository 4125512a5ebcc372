import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadProgress, type AttachmentState } from '../../features/attachments/useAttachments';
import { useRuntime } from '../../features/runtime/RuntimeContext';
import { useErrorMessage, useFormatter } from '../../shared/localisation';
import { IconButton, IconCircle } from '../../shared/ui';
import { FileSummaryCard } from './FileSummaryCard';
import { FileThumbnail } from './FileThumbnail';
import { useFileTitle } from './useFileTitle';

interface AttachmentCardProps {
  attachment: AttachmentState;
  onOpen: () => void;
}

/** A document, or any file that has not reached the server, with its delivery state. */
export function AttachmentCard({
  attachment: { id, file, status, errorCode },
  onOpen,
}: AttachmentCardProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const { uploads } = useRuntime();
  const { formatFileSize, formatPercent } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const getFileTitle = useFileTitle();
  const progress = useUploadProgress(id);

  if (file === null) {
    return (
      <FileSummaryCard
        thumbnail={<IconCircle icon={CloudOff} tone="neutral" size={48} />}
        title={t('kinds.unknown')}
        detail={t('status.notReceived')}
      />
    );
  }
  const details = {
    sent: `${t(`kinds.${file.kind}`)} · ${formatFileSize(file.sizeBytes)}`,
    pending:
      progress === null
        ? t('status.waiting')
        : t('status.sending', { percent: formatPercent(progress) }),
    refused: t('status.refused', { reason: getErrorMessage(errorCode) }),
  };
  return (
    <FileSummaryCard
      thumbnail={<FileThumbnail file={file} />}
      title={getFileTitle(file)}
      detail={details[status]}
      isError={status === 'refused'}
      progress={status === 'pending' ? progress : null}
      onPress={onOpen}
      trailing={
        status === 'refused' && (
          <IconButton
            icon={RotateCw}
            label={t('common:actions.retry')}
            variant="plain"
            onPress={() => uploads.retryUpload(id)}
          />
        )
      }
    />
  );
}
