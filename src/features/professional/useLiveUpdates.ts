import { useNavigation } from '@react-navigation/native';
import { ALERT_TONES } from '@senda/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';
import { useSocketEvent } from '../sync/socketHooks';
import { TEAM_QUERY_KEY, useRefetchPatient } from './queryKeys';

/** Keeps every screen of professional mode current, and announces each new alert. */
export function useLiveUpdates(): void {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchPatient = useRefetchPatient();
  const { haptics } = useServices();
  const { showToast } = useToast();

  useSocketEvent('patient:changed', ({ patientId }) => void refetchPatient(patientId));
  useSocketEvent(
    'access:changed',
    () => void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }),
  );
  useSocketEvent('alert:new', ({ alertId, patientId, level }) => {
    haptics.playEffect('warning');
    showToast({
      message: t(`alerts.announcement.${level}`),
      tone: ALERT_TONES[level],
      action: {
        label: t('alerts.announcement.open'),
        onPress: () => navigation.navigate('Alert', { patientId, alertId }),
      },
    });
  });
}
