import { applyOpacity, gradients, spacing } from '@senda/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, View, type FlatListProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';
import type { HeroVariant } from './Hero';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

interface ScreenFrameProps {
  /** Stays at the top and clears the status bar: a `TabHeader`, `StackHeader` or `Hero`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

interface ScreenProps extends ScreenFrameProps, RefreshProps {
  children: ReactNode;
  /** A `Hero` that scrolls away with the content, in place of `header`. */
  hero?: ReactNode;
  /** Colours the status bar once `hero` has scrolled from under it. */
  heroVariant?: HeroVariant;
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

const FOOTER_FADE_HEIGHT = spacing.lg;

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { background } = useTheme().colors;
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gutter }]}>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        style={styles.footerFade}
      />
      {children}
    </View>
  );
}

function useContentPadding(hasFooter: boolean): ViewStyle {
  const bottomInset = useBottomInset();
  return { paddingBottom: hasFooter ? FOOTER_FADE_HEIGHT : bottomInset + spacing.xl };
}

function FixedScreen({ header, footer, contentStyle, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      {header ?? <View style={{ height: top }} />}
      <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

function ScrollableScreen({
  header,
  hero,
  heroVariant = 'hero',
  footer,
  contentStyle,
  children,
  ...refreshProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(refreshProps, Boolean(hero));
  const contentPadding = useContentPadding(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      {header ?? (!hero && <View style={{ height: top }} />)}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        // A page can end level with the footer, and then nothing else shows that it continues.
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={
          hero
            ? event => setIsHeroScrolled(event.nativeEvent.contentOffset.y > spacing.sm)
            : undefined
        }
        contentContainerStyle={styles.grow}
      >
        {hero}
        <View style={[styles.content, styles.grow, contentPadding, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(hero) && isHeroScrolled && (
        <LinearGradient
          colors={gradients[heroVariant]}
          start={{ x: 0, y: 0 }}
          end={{ x: 2, y: 0 }}
          style={[styles.statusBarBackdrop, { height: top }]}
        />
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Gives a route its background, gutter, safe areas and keyboard handling. */
export function Screen({ isScrollable = true, ...props }: ScreenProps): ReactElement {
  return isScrollable ? <ScrollableScreen {...props} /> : <FixedScreen {...props} />;
}

interface ListScreenProps<Item>
  extends ScreenFrameProps, RefreshProps, Omit<FlatListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlatList<Item>>;
}

/** A `Screen` whose content is one virtualised list. */
export function ListScreen<Item>({
  header,
  footer,
  onRefresh,

  contentContainerStyle,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl({ onRefresh });
  const contentPadding = useContentPadding(Boolean(footer));
  return (
    <FixedScreen header={header} footer={footer} contentStyle={styles.unpadded}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.grow, contentPadding, contentContainerStyle]}
        {...listProps}
      />
    </FixedScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { gap: spacing.gap, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  unpadded: { paddingTop: 0, paddingHorizontal: 0 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  footerFade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
