import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../features/attachments/localFiles';

/** Names a photo or a video by its kind, since a camera's file name means nothing to the reader. */
export function useFileTitle(): (file: LocalFile) => string {
  const { t } = useTranslation('attachments');
  return ({ kind, fileName }) =>
    kind === 'pdf' ? fileName.replace(/\.pdf$/i, '') : t(`kinds.${kind}`);
}
