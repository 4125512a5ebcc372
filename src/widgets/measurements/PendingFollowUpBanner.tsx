import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingFollowUp } from '../../features/measurements/hooks';
import { Banner } from '../../shared/ui';

export function PendingFollowUpBanner(): ReactElement | null {
  const { t } = useTranslation('measurements');
  const navigation = useNavigation();
  const measurement = usePendingFollowUp();
  return (
    measurement && (
      <Banner
        tone="warning"
        icon={CircleQuestionMark}
        title={t('followUp.pendingTitle')}
        message={t('followUp.pendingMessage')}
        action={{
          label: t('followUp.answer'),
          onPress: () =>
            navigation.navigate('MeasurementDetail', { measurementId: measurement.id }),
        }}
      />
    )
  );
}
