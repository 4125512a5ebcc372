import { spacing } from '@senda/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../features/navigation';
import { createThemedStyles, IconButton, LightStatusBar, Text } from '../../shared/ui';
import { FileContent } from '../../widgets/attachments/FileContent';

export function FileViewerScreen({ route, navigation }: ScreenProps<'FileViewer'>): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { files, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const file = files[index];

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <View style={styles.bar}>
        <Text variant="heading" color="onFill" isHeading numberOfLines={2} style={styles.title}>
          {file?.title}
        </Text>
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          variant="onHero"
          onPress={() => navigation.goBack()}
        />
      </View>
      {file && <FileContent key={file.id} file={file} />}
      {files.length > 1 && (
        <View style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            label={t('viewer.previous')}
            variant="onHero"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="bodyMedium" color="onFill" aria-live="polite">
            {t('viewer.position', { position: index + 1, total: files.length })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('viewer.next')}
            variant="onHero"
            isDisabled={index === files.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
