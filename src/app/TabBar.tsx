import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  PressableSurface,
  Text,
  useIsNarrowScreen,
  useTheme,
  type IconComponent,
} from '../shared/ui';
import { renderScreenLayout } from './ScreenErrorBoundary';

const ICON_SIZE = 26;

const MAX_BADGE_COUNT = 99;

export function createTabOptions(
  title: string,
  Glyph: IconComponent,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount,
    tabBarIcon: ({ focused, color, size }) => (
      <Glyph color={color} size={size} strokeWidth={focused ? 2.2 : 1.6} />
    ),
  };
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  options: { title, tabBarBadge, tabBarBadgeStyle, tabBarIcon },
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <PressableSurface
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={
        tabBarBadge ? t('tabs.withBadge', { label: title, badgeCount: tabBarBadge }) : title
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
        {Boolean(tabBarBadge) && (
          <Text
            variant="captionStrong"
            color="onFill"
            align="center"
            allowFontScaling={false}
            style={[styles.badge, tabBarBadgeStyle]}
          >
            {tabBarBadge}
          </Text>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {title}
      </Text>
    </PressableSurface>
  );
}

/** Unlike the library's bar, it sizes each tab to its label, so that five fit a narrow phone. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isSelected={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

export const TAB_NAVIGATOR_PROPS = {
  tabBar: (props: BottomTabBarProps): ReactElement => <TabBar {...props} />,
  screenLayout: renderScreenLayout,
  screenOptions: { headerShown: false },
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.minTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  icon: { width: sizes.minTarget, alignItems: 'center' },
  // iOS shrinks fitted text to 4 points when a fixed line height misses the frame by a fraction.
  label: { fontSize: 12, lineHeight: undefined },
  narrowLabel: { fontSize: 11, letterSpacing: -0.3 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -1,
    minWidth: 21,
    fontSize: 12,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryFill,
  },
}));
