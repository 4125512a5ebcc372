import { resolveDeviceTimeZone } from '@senda/domain';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LocaleContext, resolveLocale } from '../../shared/localisation';
import { useDeviceTimeZone, useServices } from '../../shared/services';
import { useLanguagePreference } from '../settings/preferences';
import { useOptionalCentre, useOptionalPatient } from '../sync/hooks';
import { i18n } from './i18n';

export function LocalisationProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, device } = useServices();
  const { value: language } = useLanguagePreference();
  const deviceTimeZone = useDeviceTimeZone();
  const centreTimeZone = useOptionalCentre()?.timeZone ?? 'UTC';
  const defaultTimeZone =
    useOptionalPatient()?.timeZone ??
    resolveDeviceTimeZone(deviceTimeZone, centreTimeZone, clock.now());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  const context = useMemo(
    () => ({ locale: resolveLocale(language, device.getLocale()), defaultTimeZone }),
    [language, device, defaultTimeZone],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={context}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
