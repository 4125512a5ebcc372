import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../features/navigation';
import { EmptyState } from '../../shared/ui';

export function MissingTask(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('missing.title')}
      action={{
        label: t('missing.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );
}
