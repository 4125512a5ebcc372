import { isApiError } from '@senda/api-client';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Translates an error, or an error code, by finding `errors.<code>` in any area's texts. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();

  return useCallback(
    error => {
      const code = isApiError(error) ? error.code : error;
      if (typeof code === 'string') {
        for (const namespace of Object.keys(i18n.getDataByLanguage(i18n.language) ?? {})) {
          const message: unknown = i18n.getResource(i18n.language, namespace, `errors.${code}`);
          if (typeof message === 'string') {
            return message;
          }
        }
      }
      return t('errors.unknown');
    },
    [t, i18n],
  );
}
