import { useNavigation } from '@react-navigation/native';
import { radius, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttachments, type AttachmentState } from '../../features/attachments/useAttachments';
import type { ViewerFile } from '../../features/navigation/params/attachments';
import { PressableSurface, Skeleton } from '../../shared/ui';
import { AttachmentCard } from './AttachmentCard';
import { FileThumbnail } from './FileThumbnail';
import { useFileTitle } from './useFileTitle';

/** Three fit a card and two fit a message bubble on a 320-point screen. */
const TILE_SIZES = { grid: 82, bubble: 100 };

interface AttachmentListProps {
  ids: string[];
  variant?: keyof typeof TILE_SIZES;
}

function isShownAsTile({ file, status }: AttachmentState): boolean {
  return file !== null && file.kind !== 'pdf' && status === 'sent';
}

export function AttachmentList({ ids, variant = 'grid' }: AttachmentListProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const getFileTitle = useFileTitle();
  const attachments = useAttachments(ids);
  const tileSize = TILE_SIZES[variant];
  const tilesStyle = [styles.tiles, variant === 'bubble' && styles.twoColumns];

  if (attachments === null) {
    return (
      <View style={tilesStyle}>
        {ids.map(id => (
          <Skeleton key={id} width={tileSize} height={tileSize} radius={radius.tile} />
        ))}
      </View>
    );
  }

  const files = attachments.flatMap(({ id, file }): ViewerFile[] =>
    file ? [{ owner: 'patient', id, kind: file.kind, title: getFileTitle(file) }] : [],
  );
  const tileFiles = attachments.filter(isShownAsTile).flatMap(({ file }) => file ?? []);

  function openViewer(id: string): void {
    navigation.navigate('FileViewer', {
      files,
      initialIndex: files.findIndex(file => file.id === id),
    });
  }

  return (
    <View style={styles.list}>
      {tileFiles.length > 0 && (
        <View style={tilesStyle}>
          {tileFiles.map((file, index) => (
            <PressableSurface
              key={file.id}
              accessibilityLabel={t('position', {
                title: getFileTitle(file),
                position: index + 1,
                total: tileFiles.length,
              })}
              onPress={() => openViewer(file.id)}
            >
              <FileThumbnail file={file} size={tileSize} />
            </PressableSurface>
          ))}
        </View>
      )}
      {attachments
        .filter(attachment => !isShownAsTile(attachment))
        .map(attachment => (
          <AttachmentCard
            key={attachment.id}
            attachment={attachment}
            onOpen={() => openViewer(attachment.id)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  twoColumns: { maxWidth: 2 * TILE_SIZES.bubble + spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
