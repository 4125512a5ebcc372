import { logo, type ColorName } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { Text } from './Text';

interface LogoProps {
  size?: number;
  color?: ColorName;
  hasWordmark?: boolean;
}

export function Logo({
  size = 28,
  color = 'onFill',
  hasWordmark = false,
}: LogoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('appName')} style={[styles.row, { gap: size / 4 }]}>
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        <Path
          d={logo.path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={logo.strokeWidth}
          strokeLinecap="round"
        />
        <Circle {...logo.dot} fill={colors[color]} />
      </Svg>
      {hasWordmark && (
        <Text
          variant="title"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.86, lineHeight: size * 1.1 }}
        >
          {t('appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
