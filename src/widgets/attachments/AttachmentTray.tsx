import { radius, spacing } from '@senda/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { createThemedStyles, Icon, PressableSurface, ProgressBar, Text } from '../../shared/ui';
import { AddFileSheet } from './AddFileSheet';
import { DraftCard } from './DraftCard';
import { FileThumbnail } from './FileThumbnail';
import { useFileTitle } from './useFileTitle';

const TILE_SIZE = 72;

/** The files of an unsent message, in a strip that leaves room for the keyboard. */
export function AttachmentTray({ draft }: { draft: AttachmentDraft }): ReactElement {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const getFileTitle = useFileTitle();
  const usableItems = draft.items.filter(item => item.status !== 'failed');
  const failedItem = draft.items.find(item => item.status === 'failed');
  return (
    <>
      {failedItem && (
        <DraftCard item={failedItem} onRemove={() => draft.removeFile(failedItem.file)} />
      )}
      {usableItems.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.strip}
        >
          {usableItems.map(({ file, status, progress }) => (
            <PressableSurface
              key={file.id}
              accessibilityLabel={t('remove', { title: getFileTitle(file) })}
              isDisabled={status === 'uploading'}
              onPress={() => void draft.removeFile(file)}
              style={styles.tile}
            >
              <FileThumbnail file={file} size={TILE_SIZE} hasContent={status !== 'preparing'} />
              <View style={styles.removeMark}>
                <Icon icon={X} color="onFill" size={16} />
              </View>
              {status === 'ready' ? (
                <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
                  {getFileTitle(file)}
                </Text>
              ) : (
                <ProgressBar progress={progress} label={getFileTitle(file)} />
              )}
            </PressableSurface>
          ))}
        </ScrollView>
      )}
      <AddFileSheet draft={draft} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  strip: { gap: spacing.sm },
  tile: { width: TILE_SIZE, gap: spacing.xs },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
