import { colorsTuple, createTheme, rem, type ButtonProps, type MantineTheme } from '@mantine/core';
import {
  darkColors,
  lightColors,
  radius,
  themes,
  typography,
  type TextStyleToken,
} from '@senda/theme';
import classes from './components.module.css';

const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

function toHeadingStyle({ fontSize, lineHeight, fontWeight }: TextStyleToken): {
  fontSize: string;
  lineHeight: string;
  fontWeight: string;
} {
  return {
    fontSize: rem(fontSize),
    lineHeight: String(lineHeight / fontSize),
    fontWeight: String(fontWeight),
  };
}

function getButtonClassNames(
  _theme: MantineTheme,
  props: ButtonProps,
): Record<string, string | undefined> {
  const isPrimary = props.color === undefined && (props.variant ?? 'filled') === 'filled';
  return { root: isPrimary ? classes.primaryButton : classes.button };
}

// Components are configured by name: `Button.extend` would pull each into the first page's bundle.
export const mantineTheme = createTheme({
  fontFamily: FONT_FAMILY,
  primaryColor: 'primary',
  white: lightColors.surface,
  black: lightColors.text,
  cursorType: 'pointer',
  respectReducedMotion: true,
  colors: {
    ...Object.fromEntries(
      Object.entries(themes.light.tones).map(([tone, { color }]) => [tone, colorsTuple(color)]),
    ),
    // Mantine's own styles take their neutral colours from these two scales.
    gray: [
      lightColors.background,
      lightColors.surfaceMuted,
      lightColors.border,
      lightColors.border,
      lightColors.outline,
      lightColors.outline,
      lightColors.textMuted,
      lightColors.textMuted,
      lightColors.text,
      lightColors.text,
    ],
    dark: [
      darkColors.text,
      darkColors.textMuted,
      darkColors.textMuted,
      darkColors.outline,
      darkColors.border,
      darkColors.border,
      darkColors.surfaceMuted,
      darkColors.surface,
      darkColors.background,
      darkColors.background,
    ],
  },
  fontSizes: { xs: rem(13), sm: rem(14), md: rem(16), lg: rem(18), xl: rem(24) },
  lineHeights: { xs: '1.4', sm: '1.45', md: '1.4', lg: '1.35', xl: '1.25' },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(20), xl: rem(28) },
  radius: {
    xs: rem(6),
    sm: rem(8),
    md: rem(radius.small),
    lg: rem(radius.banner),
    xl: rem(radius.round),
  },
  defaultRadius: 'md',
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: toHeadingStyle(typography.largeTitle),
      h2: toHeadingStyle(typography.heading),
      h3: toHeadingStyle(typography.bodyStrong),
      h4: toHeadingStyle(typography.secondaryStrong),
    },
  },
  components: {
    ActionIcon: { defaultProps: { radius: 'xl', variant: 'subtle', color: 'neutral', size: 36 } },
    Anchor: { defaultProps: { size: 'sm' } },
    Avatar: { classNames: { placeholder: classes.initials } },
    Badge: {
      defaultProps: { variant: 'light' },
      classNames: { root: classes.badge, label: classes.badgeLabel },
    },
    Button: { defaultProps: { radius: 'xl' }, classNames: getButtonClassNames },
    Card: { defaultProps: { radius: 'lg', padding: 'lg', bg: 'var(--senda-surface)' } },
    Checkbox: { defaultProps: { radius: 'xs' }, classNames: { input: classes.choice } },
    Chip: { defaultProps: { variant: 'light' }, classNames: { label: classes.chip } },
    CloseButton: { defaultProps: { radius: 'xl', size: 'lg' } },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      classNames: {
        label: classes.inputLabel,
        description: classes.inputNote,
        error: classes.inputNote,
      },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        radius: radius.tile,
        position: 'bottom-end',
        withInitialFocusPlaceholder: false,
        // At the end of <body> an open menu would be outside every landmark.
        portalProps: { target: '#content' },
      },
      classNames: { item: classes.menuItem },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 24, size: 480 },
      classNames: {
        title: classes.modalTitle,
        overlay: classes.overlay,
        header: classes.modalHeader,
      },
    },
    // Their <header> element would otherwise be announced as a second page banner.
    ModalHeader: { defaultProps: { role: 'none' } },
    DrawerHeader: { defaultProps: { role: 'none' } },
    Notification: {
      defaultProps: { radius: radius.tile },
      classNames: { root: classes.toast, description: classes.toastText },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Pill: { defaultProps: { bg: 'var(--senda-surface)' } },
    Progress: { defaultProps: { radius: 'xl' }, classNames: { root: classes.progress } },
    Radio: { classNames: { radio: classes.choice } },
    SegmentedControl: {
      defaultProps: { radius: 'xl', withItemsBorders: false },
      classNames: {
        root: classes.segments,
        label: classes.segmentLabel,
        indicator: classes.segmentIndicator,
      },
    },
    Switch: { classNames: { track: classes.switchTrack } },
    Table: { defaultProps: { verticalSpacing: 11 }, classNames: { th: classes.tableHeading } },
    Text: { defaultProps: { size: 'sm' } },
  },
});
