import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Accepts an error code, or an error that has one. */
export function getErrorCode(error: unknown): string | null {
  if (typeof error === 'string') {
    return error;
  }
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : null;
}

/** Translates an error through the `errors.<code>` key of whichever namespace declares it. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  return useCallback(
    error => {
      const key = `errors.${getErrorCode(error) ?? 'unknown'}`;
      const namespaces = Object.keys(i18n.getDataByLanguage(i18n.language) ?? {});
      const message = namespaces
        .map((namespace): unknown => i18n.getResource(i18n.language, namespace, key))
        .find(resource => typeof resource === 'string');
      return message ?? t('errors.unknown');
    },
    [t, i18n],
  );
}
