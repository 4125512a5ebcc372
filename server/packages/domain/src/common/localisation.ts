import { z } from 'zod';
import { createTextSchema } from './schemas';

export const MAX_LOCALIZED_TEXT_LENGTH = 20_000;

export const languageSchema = z.enum(['en', 'es']).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;
export const LANGUAGES = languageSchema.options;

/** A translation may be empty, so that a draft can be saved; publishing checks completeness. */
export const localizedTextSchema = z
  .object({
    en: createTextSchema(MAX_LOCALIZED_TEXT_LENGTH, 0),
    es: createTextSchema(MAX_LOCALIZED_TEXT_LENGTH, 0),
  })
  .meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function findMissingLanguages(text: LocalizedText): Language[] {
  return LANGUAGES.filter(language => text[language].trim() === '');
}

export function createLocalizedText(getText: (language: Language) => string): LocalizedText {
  return { en: getText('en'), es: getText('es') };
}

export function formatDecimal(value: number, language: Language, fractionDigits: number): string {
  const text = value.toFixed(fractionDigits);
  return language === 'es' ? text.replace('.', ',') : text;
}
