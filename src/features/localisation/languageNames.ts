import type { Language } from '@senda/domain';

/** Each name is in its own language, so that a reader finds it whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
