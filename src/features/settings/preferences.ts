import { languageSchema, type Language } from '@senda/domain';
import { z } from 'zod';
import { getDeviceLanguage } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import { useStoredValue, type StoredValue } from '../sync/useStoredValue';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export function useThemePreference(): StoredValue<ThemePreference> {
  return useStoredValue('device', 'theme', themePreferenceSchema, 'system');
}

/** Follows the device until the user chooses a language. */
export function useLanguagePreference(): StoredValue<Language> {
  const { device } = useServices();
  return useStoredValue(
    'device',
    'language',
    languageSchema,
    getDeviceLanguage(device.getLocale()),
  );
}
