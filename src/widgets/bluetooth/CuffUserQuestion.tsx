import { formatMeasurement, type RecordMeasurementPayload } from '@senda/domain';
import { spacing } from '@senda/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findLatestPressureByUser } from '../../features/bluetooth/cuffMeasurements';
import type { PairedMonitor } from '../../features/bluetooth/pairedMonitors';
import { useUrgentWaitingReadings } from '../../features/bluetooth/useUrgentWaitingReadings';
import { usePatient } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Button, ConfirmSheet, OptionCard } from '../../shared/ui';
import { StepHeading } from '../symptoms/StepHeading';
import { WaitingReadingAdvice } from './WaitingReadingAdvice';

interface CuffUserQuestionProps {
  monitor: PairedMonitor;
  onAnswer: (userId: number | null) => Promise<void>;
}

/** Identifies users by their readings: the number sent for "user 1" is 0 on some cuffs and 1 on others. */
export function CuffUserQuestion({ monitor, onAnswer }: CuffUserQuestionProps): ReactElement {
  const { t } = useTranslation(['bluetooth', 'common']);
  const patient = usePatient();
  const { language, formatDateTime } = useFormatter();
  const [selection, setSelection] = useState<{ userId: number | null } | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const discardedUrgentReading = useUrgentWaitingReadings(monitor)
    .filter(({ userId }) => userId !== selection?.userId)
    .at(-1);

  function submitSelection(): Promise<void> | null {
    setIsConfirming(false);
    return selection && onAnswer(selection.userId);
  }

  function describeTime({ takenAt, isTimeUncertain }: RecordMeasurementPayload): string {
    return isTimeUncertain ? t('user.unknownTime') : formatDateTime(takenAt);
  }

  return (
    <>
      <WaitingReadingAdvice monitor={monitor} />
      <StepHeading title={t('user.title')} hint={t('user.hint')} />
      <View role="radiogroup" aria-label={t('user.title')} style={styles.options}>
        {[...findLatestPressureByUser(monitor, patient)].map(([userId, pressure]) => (
          <OptionCard
            key={userId}
            title={formatMeasurement(pressure, language)}
            description={describeTime(pressure)}
            isSelected={selection?.userId === userId}
            onPress={() => setSelection({ userId })}
          />
        ))}
        <OptionCard
          title={t('user.none')}
          isSelected={selection?.userId === null}
          onPress={() => setSelection({ userId: null })}
        />
      </View>
      <Button
        label={t('common:actions.continue')}
        isDisabled={!selection}
        onPress={discardedUrgentReading ? () => setIsConfirming(true) : submitSelection}
      />
      {discardedUrgentReading && (
        <ConfirmSheet
          isOpen={isConfirming}
          title={t('user.discardTitle', {
            value: formatMeasurement(discardedUrgentReading.pressure, language),
          })}
          message={t('user.discardMessage')}
          confirmLabel={t('user.discardConfirm')}
          cancelLabel={t('user.discardCancel')}
          isDestructive
          onConfirm={submitSelection}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.gap },
});
