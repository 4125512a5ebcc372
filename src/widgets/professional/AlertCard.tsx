import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Card } from '../../shared/ui';
import { AlertSummary } from './AlertSummary';

export function AlertCard(props: ComponentProps<typeof AlertSummary>): ReactElement {
  const navigation = useNavigation();
  const { id: alertId, patient } = props.alert;
  return (
    <Card onPress={() => navigation.navigate('Alert', { patientId: patient.id, alertId })}>
      <AlertSummary {...props} />
    </Card>
  );
}
