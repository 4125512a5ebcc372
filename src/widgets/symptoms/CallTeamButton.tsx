import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCentre } from '../../features/sync/hooks';
import { Button, usePhoneCall, type ButtonVariant } from '../../shared/ui';

export function CallTeamButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { urgentPhone } = useCentre();
  const callNumber = usePhoneCall();
  return (
    <Button
      label={t('urgent.callTeam')}
      icon={Phone}
      variant={variant}
      onPress={() => callNumber(urgentPhone)}
    />
  );
}
