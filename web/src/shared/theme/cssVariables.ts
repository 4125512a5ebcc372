import type { ConvertCSSVariablesInput } from '@mantine/core';
import { gradients, themes, type Theme, type Tone } from '@senda/theme';

type CssVariables = Record<string, string>;

function prefixKeys(prefix: string, values: Record<string, string>): CssVariables {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [prefix + key, value]));
}

function createToneVariables(theme: Theme, tone: Tone): CssVariables {
  const { color, tint } = theme.tones[tone];
  // A fill carries white text, so it keeps the light scheme's darker colour in both schemes.
  const fill = themes.light.tones[tone].color;
  return {
    [`--senda-${tone}`]: color,
    [`--senda-${tone}Tint`]: tint,
    ...prefixKeys(`--mantine-color-${tone}-`, {
      text: color,
      filled: fill,
      'filled-hover': `color-mix(in srgb, ${fill} 88%, ${themes.light.colors.text})`,
      light: tint,
      'light-hover': `color-mix(in srgb, ${tint} 70%, ${theme.colors.surface})`,
      'light-color': color,
      outline: color,
      'outline-hover': tint,
    }),
  };
}

function createSchemeVariables(theme: Theme): CssVariables {
  const { colors } = theme;
  const control = theme.scheme === 'light' ? colors.border : colors.surfaceMuted;
  const tones = Object.keys(theme.tones) as Tone[];
  return {
    ...prefixKeys('--senda-', {
      ...colors,
      control,
    }),
    ...prefixKeys('--senda-chart-', theme.chartColors),
    ...Object.fromEntries(tones.flatMap(tone => Object.entries(createToneVariables(theme, tone)))),
    ...prefixKeys('--mantine-color-', {
      text: colors.text,
      bright: colors.text,
      body: colors.surface,
      dimmed: colors.textMuted,
      placeholder: colors.textMuted,
      anchor: colors.primary,
      error: colors.danger,
      success: colors.success,
      default: colors.border,
      'default-hover': `color-mix(in srgb, ${colors.border} 80%, ${colors.outline})`,
      'default-color': colors.text,
      'default-border': colors.border,
      disabled: colors.surfaceMuted,
      'disabled-color': colors.textMuted,
      'disabled-border': colors.border,
    }),
  };
}

/** Publishes the design tokens as `--senda-*` and points Mantine's variables at them. */
export function resolveCssVariables(): ConvertCSSVariablesInput {
  return {
    variables: {
      '--senda-gradient-hero': `linear-gradient(135deg, ${gradients.hero.join()})`,
      '--senda-gradient-button': `linear-gradient(90deg, ${gradients.button.join()})`,
      '--senda-gradient-progress': `linear-gradient(90deg, ${gradients.progress.join()})`,
    },
    light: createSchemeVariables(themes.light),
    dark: createSchemeVariables(themes.dark),
  };
}
