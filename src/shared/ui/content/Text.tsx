import { typography, type ColorName, type TextVariant } from '@senda/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies } from '../fonts';
import { useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isHeading?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** Titles start large, so they scale less and their words still fit the screen's width. */
const MAX_TITLE_FONT_SCALE = 1.4;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isHeading = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const isTitle = fontSize >= typography.title.fontSize;
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        {
          fontFamily: fontFamilies[fontWeight],
          fontSize,
          lineHeight,
          letterSpacing: isTitle ? -0.5 : -0.1,
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
