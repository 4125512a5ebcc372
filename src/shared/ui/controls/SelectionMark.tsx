import { radius } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { createThemedStyles } from '../theme';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selectedMark]}>
      {isSelected && shape === 'radio' && <View style={styles.dot} />}
      {isSelected && shape === 'checkbox' && <Icon icon={Check} color="surface" size={18} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: { borderRadius: radius.round },
  checkbox: { borderRadius: 8 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.surface },
}));
