import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCentre } from '../../features/sync/hooks';
import { Button, usePhoneCall, type Action } from '../../shared/ui';
import { CallTeamButton } from './CallTeamButton';

/** Offers both numbers, with the one to try first on top. */
export function UrgentCallButtons({ isEmergency }: { isEmergency: boolean }): ReactElement {
  const { t } = useTranslation('symptoms');
  const { emergencyPhone } = useCentre();
  const callNumber = usePhoneCall();
  const emergencyCall: Action = {
    label: t('urgent.callEmergency'),
    icon: Phone,
    onPress: () => callNumber(emergencyPhone),
  };
  return isEmergency ? (
    <>
      <Button {...emergencyCall} variant="danger" />
      <CallTeamButton variant="secondary" />
    </>
  ) : (
    <>
      <CallTeamButton variant="danger" />
      <Button {...emergencyCall} variant="secondary" />
    </>
  );
}
