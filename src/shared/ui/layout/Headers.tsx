import { useNavigation } from '@react-navigation/native';
import { sizes, spacing } from '@senda/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The actions move to a second line when the title leaves them no room. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, styles.tabHeader, { paddingTop: top + spacing.sm }]}>
      <Text variant={isNarrowScreen ? 'title' : 'largeTitle'} isHeading>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the default, which leaves the route. */
  onBack?: () => void;
}

export function StackHeader({ title, subtitle, actions, onBack }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('actions.back')}
        variant="plain"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text variant="heading" isHeading numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  tabHeader: { flexWrap: 'wrap', columnGap: spacing.sm, paddingLeft: spacing.lg },
  titles: { flex: 1, paddingRight: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.minTarget,
    marginLeft: 'auto',
  },
});
