import { LANGUAGE_NAMES, type Language } from '@senda/domain';
import i18next from 'i18next';

const STORAGE_KEY = 'senda.language';

function findLanguage(tags: (string | null | undefined)[]): Language {
  const codes = tags.map(tag => tag?.slice(0, 2));
  return (
    codes.find((code): code is Language => code !== undefined && code in LANGUAGE_NAMES) ?? 'en'
  );
}

export function detectLanguage(): Language {
  return findLanguage([localStorage.getItem(STORAGE_KEY), ...navigator.languages]);
}

export function getLanguage(): Language {
  return findLanguage([i18next.language]);
}

export async function setLanguage(language: Language): Promise<void> {
  localStorage.setItem(STORAGE_KEY, language);
  await i18next.changeLanguage(language);
}

/** Applies a language that the user chooses in another tab. */
export function watchStoredLanguage(): void {
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      void i18next.changeLanguage(detectLanguage());
    }
  });
}
