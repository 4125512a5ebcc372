// Free of zod, so that the console's first page can import it.

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Each language is named in itself, so that a reader of either can find their own. */
export const LANGUAGE_NAMES: LocalizedText = { en: 'English', es: 'Español' };

export const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export function createLocalizedText(getText: (language: Language) => string): LocalizedText {
  return { en: getText('en'), es: getText('es') };
}

export function createEmptyText(): LocalizedText {
  return { en: '', es: '' };
}

export function findMissingLanguages(text: LocalizedText): Language[] {
  return LANGUAGES.filter(language => text[language].trim() === '');
}

/** Falls back to another language when the translation for `language` is empty. */
export function getTranslation(text: LocalizedText, language: Language): string {
  return text[language] || text.en || text.es;
}

export function formatDecimal(value: number, language: Language, fractionDigits: number): string {
  const text = value.toFixed(fractionDigits);
  return language === 'es' ? text.replace('.', ',') : text;
}
