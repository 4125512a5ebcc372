import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../services';
import { createFormatter, type Formatter } from './formatter';
import type { Locale } from './locale';

export interface LocaleContextValue {
  locale: Locale;
  /** The patient's stored zone; the device's zone for anybody else. */
  defaultTimeZone: string;
}

export const LocaleContext = createContext<LocaleContextValue | null>(null);

export function useFormatter(explicitTimeZone?: string): Formatter {
  const context = useContext(LocaleContext);
  if (!context) {
    throw new Error('useFormatter requires a LocaleContext provider');
  }
  const { locale, defaultTimeZone } = context;
  const timeZone = explicitTimeZone ?? defaultTimeZone;
  const today = useToday(timeZone);
  const { t } = useTranslation();
  return useMemo(
    () => createFormatter({ locale, timeZone, today, t }),
    [locale, timeZone, today, t],
  );
}
