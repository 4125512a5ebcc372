import { LANGUAGE_NAMES, LANGUAGES } from '@senda/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeLanguage } from '../../features/settings/account';
import {
  themePreferenceSchema,
  useLanguagePreference,
  useThemePreference,
} from '../../features/settings/preferences';
import { Card, SegmentedControl, Text, useToast } from '../../shared/ui';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { showErrorToast } = useToast();
  const language = useLanguagePreference();
  const changeLanguage = useChangeLanguage();
  const theme = useThemePreference();
  return (
    <Card>
      <Text variant="bodyMedium">{t('language')}</Text>
      <SegmentedControl
        label={t('language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language.value}
        onChange={value => void changeLanguage(value).catch(showErrorToast)}
      />
      <Text variant="bodyMedium">{t('theme.label')}</Text>
      <SegmentedControl
        label={t('theme.label')}
        options={themePreferenceSchema.options.map(value => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={theme.value}
        onChange={value => void theme.setValue(value).catch(showErrorToast)}
      />
    </Card>
  );
}
