import { LANGUAGES, type Language } from '@senda/domain';
import i18next, { type BackendModule, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as englishResources from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

const RESOURCE_LOADERS: Record<Language, () => Promise<ResourceLanguage>> = {
  en: () => import('./en'),
  es: () => import('./es'),
};

/** Fetches one language at a time, with all its namespaces, so that no page waits for its texts. */
const languageBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(language, namespace, callback) {
    RESOURCE_LOADERS[language as Language]().then(
      resources => {
        for (const [name, resource] of Object.entries(resources)) {
          i18next.addResourceBundle(language, name, resource);
        }
        callback(null, resources[namespace]);
      },
      (error: Error) => callback(error, true),
    );
  },
};

export async function initializeI18n(language: Language): Promise<void> {
  i18next.on('languageChanged', nextLanguage => {
    document.documentElement.lang = nextLanguage;
  });
  await i18next
    .use(languageBackend)
    .use(initReactI18next)
    .init({
      lng: language,
      supportedLngs: LANGUAGES,
      fallbackLng: false,
      ns: 'common',
      defaultNS: 'common',
      // React escapes what it renders.
      interpolation: { escapeValue: false },
    });
}
