import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui';

export function GetHelpButton(): ReactElement {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  return (
    <Button
      label={t('wizard.getHelp')}
      icon={Phone}
      variant="dangerPlain"
      size="compact"
      onPress={() => navigation.navigate('Urgent')}
    />
  );
}
