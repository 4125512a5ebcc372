export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 12,
  gap: 12,
  cardPadding: 16,
} as const;

export const radius = {
  small: 12,
  tile: 16,
  banner: 24,
  sheet: 24,
  card: 28,
  round: 999,
} as const;

export const sizes = {
  minTarget: 48,
  button: 52,
  iconSmall: 16,
  icon: 22,
} as const;
