import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCentre } from '../session';
import { createFormatter, type Formatter } from './createFormatter';
import { getLanguage } from './language';
import { useNow } from './useNow';

/** Formats in the interface language. `timeZone` defaults to the centre's; pass a patient's own. */
export function useFormat(timeZone?: string): Formatter {
  const { t } = useTranslation();
  const now = useNow();
  const centreTimeZone = useCentre().timeZone;
  const language = getLanguage();

  return useMemo(
    () => createFormatter({ language, timeZone: timeZone ?? centreTimeZone, now, t }),
    [language, timeZone, centreTimeZone, now, t],
  );
}
