import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewerFile } from '../../features/navigation/params/attachments';
import { FileSummaryCard } from './FileSummaryCard';
import { FileThumbnail } from './FileThumbnail';

interface CentreFileCardProps {
  fileId: string;
  title: string;
}

/** Opens a PDF that the centre published, such as a drug's leaflet. */
export function CentreFileCard({ fileId, title }: CentreFileCardProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const file: ViewerFile = { owner: 'centre', id: fileId, kind: 'pdf', title };
  return (
    <FileSummaryCard
      thumbnail={<FileThumbnail file={file} />}
      title={title}
      detail={t('kinds.pdf')}
      onPress={() => navigation.navigate('FileViewer', { files: [file], initialIndex: 0 })}
    />
  );
}
