export const MAX_SEARCH_LENGTH = 100;

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Parses a typed number with a decimal point or comma.
 * Returns null for exponents, digit grouping, units and any other text.
 */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return null;
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Removes differences of letter case, accents and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
