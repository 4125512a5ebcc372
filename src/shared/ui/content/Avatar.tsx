import { radius } from '@senda/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant={size > 48 ? 'heading' : 'secondaryStrong'}
        color="accent"
        allowFontScaling={false}
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
}));
