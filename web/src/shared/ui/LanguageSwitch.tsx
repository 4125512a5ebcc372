import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage, LANGUAGE_NAMES, setLanguage, SUPPORTED_LANGUAGES } from '../format';

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      aria-label={t('language.label')}
      value={getLanguage()}
      data={SUPPORTED_LANGUAGES.map(language => ({
        value: language,
        label: <span lang={language}>{LANGUAGE_NAMES[language]}</span>,
      }))}
      onChange={language => void setLanguage(language)}
    />
  );
}
