import { SegmentedControl } from '@mantine/core';
import { LANGUAGE_NAMES, LANGUAGES } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage, setLanguage } from '../format';

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      aria-label={t('language.label')}
      value={getLanguage()}
      data={LANGUAGES.map(language => ({
        value: language,
        label: <span lang={language}>{LANGUAGE_NAMES[language]}</span>,
      }))}
      onChange={language => void setLanguage(language)}
    />
  );
}
