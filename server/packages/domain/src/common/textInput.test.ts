import { describe, expect, it } from 'vitest';
import { normalizeSearchText, parseDecimalInput } from './textInput';

describe('parseDecimalInput', () => {
  it.each([
    ['38,4', 38.4],
    [' 38.4 ', 38.4],
    ['\u00a072,5', 72.5],
    ['38', 38],
    ['38,', 38],
    [',5', 0.5],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseDecimalInput(text)).toBe(expectedValue);
  });

  it.each(['', ' ', ',', '1e2', '0x20', 'Infinity', '38.4.1', '1.234,5', '38 4', '38°'])(
    'returns null for %j',
    text => {
      expect(parseDecimalInput(text)).toBeNull();
    },
  );
});

it('normalizes letter case, accents and spacing for search', () => {
  expect(normalizeSearchText('  JOSÉ   Muñoz ')).toBe('jose munoz');
});
