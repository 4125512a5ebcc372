import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../features/navigation';
import { EmptyState } from '../../shared/ui';

export function MissingMedication(): ReactElement {
  const { t } = useTranslation('medications');
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      icon={Pill}
      title={t('missing.title')}
      action={{
        label: t('missing.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Medications' }),
      }}
    />
  );
}
