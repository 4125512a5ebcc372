import { radius, spacing } from '@senda/theme';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { IsInSheetContext } from '../overlays/sheetContext';
import { createThemedStyles } from '../theme';
import { PressableSurface } from './PressableSurface';
import { SelectionMark } from './SelectionMark';

interface OptionCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function OptionCard({
  title,
  description,
  isSelected,
  onPress,
  trailing,
  isDisabled,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isInSheet && styles.cardInSheet, isSelected && styles.selectedCard]}
    >
      <SelectionMark shape="radio" isSelected={isSelected} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    padding: 14,
    borderRadius: radius.banner,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  cardInSheet: { backgroundColor: colors.surfaceMuted },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));
