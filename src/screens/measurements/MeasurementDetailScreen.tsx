import { getMeasurementAlertLevel, isFollowUpPending } from '@senda/domain';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurement } from '../../features/measurements/hooks';
import type { ScreenProps } from '../../features/navigation';
import { useEnqueueOperation } from '../../features/sync/hooks';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SkeletonDetail,
  StackHeader,
} from '../../shared/ui';
import { MeasurementSummaryCard } from '../../widgets/measurements/MeasurementSummaryCard';
import { ProtocolStep } from '../../widgets/measurements/ProtocolStep';
import { RetractButton } from '../../widgets/measurements/RetractButton';
import { DeliveryStatus } from '../../widgets/symptoms/DeliveryStatus';

export function MeasurementDetailScreen({
  navigation,
  route,
}: ScreenProps<'MeasurementDetail'>): ReactElement {
  const { measurementId } = route.params;
  const { t } = useTranslation(['measurements', 'common']);
  const enqueueOperation = useEnqueueOperation();
  const query = useMeasurement(measurementId);
  const isAnswerExpected = query.data && isFollowUpPending(query.data);

  return (
    <Screen
      header={<StackHeader title={query.data ? t(`types.${query.data.type}`) : t('title')} />}
      footer={
        !isAnswerExpected && (
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonDetail />}>
        {measurement => {
          if (!measurement) {
            return <EmptyState icon={SearchX} title={t('detail.missing')} />;
          }
          const { type, finding, retractedAt } = measurement;
          const hasAlert = getMeasurementAlertLevel(measurement) !== null;
          const isSymptom = finding === 'severe_pain' || finding === 'poor_condition';
          return (
            <>
              <MeasurementSummaryCard measurement={measurement} />
              {retractedAt ? (
                <Button
                  label={t('retraction.enterAgain')}
                  icon={Plus}
                  variant="tinted"
                  onPress={() => navigation.replace('MeasurementEntry', { type })}
                />
              ) : (
                <>
                  <ProtocolStep measurement={measurement} />
                  {hasAlert && <DeliveryStatus sourceType="measurement" sourceId={measurementId} />}
                  {isSymptom && (
                    <Button
                      label={t('detail.reportSymptom')}
                      icon={ClipboardPlus}
                      variant="tinted"
                      onPress={() => navigation.navigate('SymptomWizard')}
                    />
                  )}
                  <RetractButton
                    hasAlert={hasAlert}
                    onRetract={() => enqueueOperation('measurement.retract', { measurementId })}
                  />
                </>
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
