import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, usePhoneCall } from '../../shared/ui';

interface ContactButtonsProps {
  patient: { id: string; name: string; phone: string };
}

export function ContactButtons({
  patient: { id, name, phone },
}: ContactButtonsProps): ReactElement {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const callNumber = usePhoneCall();
  return (
    <ButtonRow>
      <Button
        label={t(phone ? 'patient.call' : 'patient.noPhone')}
        icon={Phone}
        variant="tinted"
        size="compact"
        isDisabled={!phone}
        onPress={() => callNumber(phone)}
      />
      <Button
        label={t('patient.message')}
        icon={MessageCircle}
        variant="tinted"
        size="compact"
        onPress={() => navigation.navigate('PatientThread', { patientId: id, patientName: name })}
      />
    </ButtonRow>
  );
}
