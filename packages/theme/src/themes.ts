import {
  darkChartColors,
  darkColors,
  lightChartColors,
  lightColors,
  type ChartColors,
  type Colors,
} from './colors';

/** `hero` and `urgent` run diagonally; `button` and `progress` run left to right. */
export const gradients = {
  hero: ['#7A3FD8', '#1B72C8'],
  urgent: ['#A3153A', '#CE2820'],
  button: ['#7A4BD0', '#1B72C8', '#7A4BD0'],
  progress: ['#7A4BD0', '#238DEB'],
} as const;

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'accent';

export interface ToneColors {
  color: string;
  tint: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  chartColors: ChartColors;
  tones: Record<Tone, ToneColors>;
}

function createTheme(scheme: ColorScheme, colors: Colors, chartColors: ChartColors): Theme {
  return {
    scheme,
    colors,
    chartColors,
    tones: {
      neutral: { color: colors.textMuted, tint: colors.surfaceMuted },
      primary: { color: colors.primary, tint: colors.primaryTint },
      success: { color: colors.success, tint: colors.successTint },
      warning: { color: colors.warning, tint: colors.warningTint },
      danger: { color: colors.danger, tint: colors.dangerTint },
      accent: { color: colors.accent, tint: colors.accentTint },
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors, lightChartColors),
  dark: createTheme('dark', darkColors, darkChartColors),
};
