import { normalizeSearchText } from '../common';

/** International nonproprietary names differ between English and Spanish by regular rules. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/th/g, 't'],
  // A lone `k` stays, or vitamin K would become vitamin C.
  [/ch|qu|\Bk|k\B/g, 'c'],
  [/y/g, 'i'],
  [/ou/g, 'u'],
  [/([a-z])\1/g, '$1'],
  [/\bes(?=[cpt])/g, 's'],
  [/([a-z]{5})[aeo]\b/g, '$1'],
];

/**
 * Lower-case words without accents or punctuation: `St. John’s Wort` gives `st johns wort`.
 * A strength is split from its name (`xeloda500mg`), but `b12` stays one word.
 */
export function normalizeDrugName(text: string): string {
  return normalizeSearchText(text)
    .replace(/['’`´]/g, '')
    .replace(/([a-z]{2})(\d)/g, '$1 $2')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/**
 * Gives the English, US and Spanish spellings of a name the same key: `cyclosporine`,
 * `ciclosporin` and `ciclosporina` all give `ciclosporin`.
 */
export function getSpellingKey(text: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeDrugName(text),
  );
}

/** Both arguments are spelling keys. `omeprazol` does not occur in `esomeprazol`. */
export function containsWholeWords(textKey: string, nameKey: string): boolean {
  return nameKey !== '' && ` ${textKey} `.includes(` ${nameKey} `);
}

export function splitNameList(commaSeparatedNames: string): string[] {
  return commaSeparatedNames
    .split(',')
    .map(name => name.trim())
    .filter(name => name !== '');
}

/** Returns the content key of a drug: `trifluridine/tipiracil` gives `trifluridine-tipiracil`. */
export function createDrugId(activeIngredient: string): string {
  return normalizeDrugName(activeIngredient)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 100)
    .replace(/^-|-$/g, '');
}
