export type FontWeight = 400 | 500 | 600 | 700;

export interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: 700 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: 700 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: 700 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 600 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: 600 },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: 500 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: 400 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: 600 },
  secondaryMedium: { fontSize: 14, lineHeight: 19, fontWeight: 500 },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: 400 },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: 600 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: 400 },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof typography;
