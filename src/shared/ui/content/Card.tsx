import { radius, spacing } from '@senda/theme';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PressableSurface } from '../controls/PressableSurface';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return <PressableSurface onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface CardGroupProps {
  header: ReactNode;
  children: ReactNode;
}

/** A tinted header over a card of rows, such as the tasks of one day. */
export function CardGroup({ header, children }: CardGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.groupHeader}>
        {typeof header === 'string' ? (
          <Text variant="secondaryStrong" align="center" isHeading>
            {header}
          </Text>
        ) : (
          header
        )}
      </View>
      <View style={styles.list}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive items look like a single `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  group: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
  groupHeader: { paddingHorizontal: spacing.cardPadding, paddingVertical: 10 },
  list: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
  item: { paddingHorizontal: spacing.cardPadding, backgroundColor: colors.surface },
  firstItem: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
