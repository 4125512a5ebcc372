import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { radius, sizes, spacing } from '@senda/theme';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { createThemedStyles } from '../theme';
import { IsInSheetContext } from './sheetContext';

export interface SheetProps {
  isOpen: boolean;
  /** Asks the owner to close the sheet. The sheet stays open for as long as `isOpen` is true. */
  onClose: () => void;
  title?: string;
  /** Keeps the title for screen readers only, when the content has its own. */
  isTitleHidden?: boolean;
  children: ReactNode;
}

export const SHEET_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function SheetFrame({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const [swipeCount, setSwipeCount] = useState(0);

  // Runs after each swipe too: the owner may keep the sheet open, such as to ask about discarding.
  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen, swipeCount]);

  function handleSheetClosed(): void {
    if (isOpen) {
      setSwipeCount(count => count + 1);
      onClose();
    }
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the library merges the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SHEET_ANIMATION}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        onClose={handleSheetClosed}
        style={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {Boolean(title) && !isTitleHidden && (
              <View style={styles.titleRow}>
                <Text variant="title" isHeading>
                  {title}
                </Text>
              </View>
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
            <View style={styles.closeButton}>
              <IconButton icon={X} label={t('actions.close')} variant="muted" onPress={onClose} />
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.lg },
  titleRow: {
    justifyContent: 'center',
    minHeight: sizes.minTarget,
    paddingRight: sizes.minTarget + spacing.sm,
  },
  closeButton: { position: 'absolute', top: 0, right: spacing.lg },
}));
