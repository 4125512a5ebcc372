export const lightColors = {
  text: '#1D1A49',
  textMuted: '#625F87',
  background: '#F7F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F0F9',
  /** The selected segment of a control: lighter than its track in both colour schemes. */
  surfaceRaised: '#FFFFFF',
  border: '#E8E7F2',
  /** Outline of a checkbox, radio button or switch: 3:1 against the surface. */
  outline: '#8582A8',
  primary: '#0F6AC0',
  primaryTint: '#E4F1FD',
  success: '#3B7300',
  successTint: '#EDF6DE',
  warning: '#9A5200',
  warningTint: '#FFF0DC',
  danger: '#C81E1E',
  dangerTint: '#FDE8E8',
  accent: '#7A4BD0',
  accentTint: '#F0E9FC',
  /** Fills that carry `onFill` text. They are the same in both colour schemes. */
  primaryFill: '#0F6AC0',
  dangerFill: '#C81E1E',
  /** Text and icons on a fill, a gradient or the media backdrop. */
  onFill: '#FFFFFF',
  /** Translucent layers on a gradient: a card, a round button and the watermark. */
  heroCard: 'rgba(18, 16, 43, 0.26)',
  heroControl: 'rgba(255, 255, 255, 0.2)',
  heroWatermark: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(18, 16, 43, 0.56)',
  mediaBackdrop: '#000000',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  text: '#F1F0F9',
  textMuted: '#AEABCB',
  background: '#12102B',
  surface: '#1E1B3F',
  surfaceMuted: '#29264F',
  surfaceRaised: '#5A5596',
  border: '#363260',
  primary: '#7DBEFF',
  primaryTint: '#1A3157',
  success: '#A3D65C',
  successTint: '#263520',
  warning: '#FFB861',
  warningTint: '#422D1A',
  danger: '#FF9494',
  dangerTint: '#4A1F30',
  accent: '#C3A6FF',
  accentTint: '#33245E',
  scrim: 'rgba(4, 3, 14, 0.7)',
};

/** Lines, bars and dots. They reach 3:1 against the surface, which is too little for text. */
export const lightChartColors = {
  blue: '#0F6AC0',
  orange: '#D96D00',
  violet: '#7A4BD0',
  magenta: '#C517B0',
  indigo: '#6650F2',
  teal: '#00876F',
  green: '#549400',
  red: '#C81E1E',
};

export type ChartColors = typeof lightChartColors;
export type ChartColorName = keyof ChartColors;

export const darkChartColors: ChartColors = {
  blue: '#7DBEFF',
  orange: '#FFB861',
  violet: '#C3A6FF',
  magenta: '#F58BE6',
  indigo: '#A79BFF',
  teal: '#4FD6BC',
  green: '#A3D65C',
  red: '#FF9494',
};

/** Appends an alpha channel to a `#RRGGBB` colour; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
