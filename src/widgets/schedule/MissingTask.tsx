import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../shared/ui';

export function MissingTask(): ReactElement {
  const { t } = useTranslation('schedule');
  return <EmptyState icon={CalendarX} title={t('missing.title')} message={t('missing.message')} />;
}
