import { radius, sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme';
import { PressableSurface } from './PressableSurface';

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(nextValue: Value): void {
    haptics.playEffect('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, options.length === 2 && styles.halfSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.minTarget,
    minHeight: sizes.minTarget,
    paddingVertical: spacing.xs,
  },
  halfSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.banner,
  },
  selectedThumb: { backgroundColor: colors.surfaceRaised },
}));
