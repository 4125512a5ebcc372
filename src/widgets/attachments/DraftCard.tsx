import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftItem } from '../../features/attachments/useAttachmentDraft';
import { useErrorMessage, useFormatter } from '../../shared/localisation';
import { IconButton } from '../../shared/ui';
import { FileSummaryCard } from './FileSummaryCard';
import { FileThumbnail } from './FileThumbnail';
import { useFileTitle } from './useFileTitle';

interface DraftCardProps {
  item: DraftItem;
  onRemove: () => unknown;
}

export function DraftCard({
  item: { file, status, progress, errorCode },
  onRemove,
}: DraftCardProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const { formatFileSize } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const title = useFileTitle()(file);
  const isStored = status === 'ready' || status === 'uploading';
  const sizeText = isStored ? formatFileSize(file.sizeBytes) : t('status.preparing');

  function openViewer(): void {
    navigation.navigate('FileViewer', {
      files: [{ owner: 'patient', id: file.id, kind: file.kind, title }],
      initialIndex: 0,
    });
  }

  return (
    <FileSummaryCard
      thumbnail={<FileThumbnail file={file} size={56} hasContent={isStored} />}
      title={title}
      detail={status === 'failed' ? getErrorMessage(errorCode) : sizeText}
      isError={status === 'failed'}
      progress={status === 'preparing' || status === 'uploading' ? progress : null}
      onPress={isStored ? openViewer : undefined}
      trailing={
        <IconButton icon={X} label={t('remove', { title })} variant="plain" onPress={onRemove} />
      }
    />
  );
}
