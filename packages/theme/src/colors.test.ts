import { applyOpacity, gradients, themes } from '.';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(color: string, otherColors: string[]): number {
  return Math.min(...otherColors.map(otherColor => getContrast(color, otherColor)));
}

describe.each(Object.values(themes))('$scheme theme', ({ colors, chartColors, tones }) => {
  it.each(Object.entries(tones))(
    'keeps %s text readable on its tint and on the page',
    (_name, { color, tint }) => {
      expect(
        getLowestContrast(color, [tint, colors.surface, colors.background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('keeps muted text readable on every tint and on a control’s track', () => {
    const backgrounds = [colors.border, ...Object.values(tones).map(tone => tone.tint)];

    expect(getLowestContrast(colors.textMuted, backgrounds)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('keeps text readable on every fill and gradient stop', () => {
    const fills = [
      colors.primaryFill,
      colors.dangerFill,
      ...gradients.hero,
      ...gradients.urgent,
      ...gradients.button,
    ];

    expect(getLowestContrast(colors.onFill, fills)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('keeps chart lines and control outlines visible on a card', () => {
    const graphicColors = [colors.outline, ...Object.values(chartColors)];

    expect(getLowestContrast(colors.surface, graphicColors)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

it('pads a low opacity to two hexadecimal digits', () => {
  expect(applyOpacity('#0F6AC0', 0.04)).toBe('#0F6AC00a');
});
