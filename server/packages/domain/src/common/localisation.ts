import { z } from 'zod';
import { LANGUAGES } from './languages';
import { createTextSchema } from './schemas';

export const MAX_LOCALIZED_TEXT_LENGTH = 20_000;

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

/** A translation may be empty, so that a draft can be saved; publishing checks completeness. */
export const localizedTextSchema = z
  .object({
    en: createTextSchema(MAX_LOCALIZED_TEXT_LENGTH, 0),
    es: createTextSchema(MAX_LOCALIZED_TEXT_LENGTH, 0),
  })
  .meta({ id: 'LocalizedText' });
