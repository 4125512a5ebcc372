import {
  answerFollowUp,
  formatMeasurement,
  getMeasurementAlertLevel,
  getMeasurementStep,
  isFollowUpPending,
  type Measurement,
  type MeasurementProtocol,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useMeasurementProtocol,
  useShowUrgentMeasurement,
} from '../../features/measurements/hooks';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Button, Card, createThemedStyles, Text } from '../../shared/ui';
import { AdviceBanner } from './AdviceBanner';

interface FollowUpQuestionProps {
  measurement: Measurement;
  protocol: MeasurementProtocol;
}

function FollowUpQuestion({ measurement, protocol }: FollowUpQuestionProps): ReactElement {
  const { t } = useTranslation(['measurements', 'common']);
  const styles = useStyles();
  const { language, localizeText } = useFormatter();
  const enqueueOperation = useEnqueueOperation();
  const showUrgentMeasurement = useShowUrgentMeasurement();
  const [hasUnsavedYes, setHasUnsavedYes] = useState(false);

  async function submitAnswer(isUnwell: boolean): Promise<void> {
    try {
      await enqueueOperation('measurement.answerFollowUp', {
        measurementId: measurement.id,
        isUnwell,
      });
    } catch (error) {
      // The advice to telephone must appear even when the answer could not be saved.
      setHasUnsavedYes(isUnwell);
      throw error;
    }
    await showUrgentMeasurement(answerFollowUp(measurement, isUnwell));
  }

  return (
    <>
      {hasUnsavedYes && (
        <AdviceBanner
          level="red"
          title={localizeText(protocol.unwellStep.title)}
          message={localizeText(protocol.unwellStep.advice)}
        />
      )}
      <Card style={styles.card}>
        <View style={styles.text}>
          <Text variant="secondary" color="textMuted">
            {t('followUp.context', { value: formatMeasurement(measurement, language) })}
          </Text>
          <Text variant="title" isHeading>
            {localizeText(protocol.followUpQuestion)}
          </Text>
        </View>
        <View style={styles.answers}>
          <Button
            label={t('common:actions.yes')}
            variant="tinted"
            onPress={() => submitAnswer(true)}
            style={styles.answer}
          />
          <Button
            label={t('common:actions.no')}
            variant="tinted"
            onPress={() => submitAnswer(false)}
            style={styles.answer}
          />
        </View>
      </Card>
    </>
  );
}

/** The follow-up question while it is unanswered, then the centre's step; nothing for a value in range. */
export function ProtocolStep({ measurement }: { measurement: Measurement }): ReactElement | null {
  const { localizeText } = useFormatter();
  const protocol = useMeasurementProtocol();
  const step = protocol && getMeasurementStep(measurement, protocol);
  if (!protocol || !step || measurement.retractedAt) {
    return null;
  }
  if (isFollowUpPending(measurement)) {
    return <FollowUpQuestion measurement={measurement} protocol={protocol} />;
  }
  return (
    <AdviceBanner
      level={getMeasurementAlertLevel(measurement)}
      title={localizeText(step.title)}
      message={localizeText(step.advice)}
    />
  );
}

/** What the centre says about a value that could not be accepted. */
export function RejectedValueBanner({ title }: { title: string }): ReactElement | null {
  const { localizeText } = useFormatter();
  const protocol = useMeasurementProtocol();
  return (
    protocol && (
      <AdviceBanner
        level="amber"
        title={title}
        message={localizeText(protocol.rejectedValueAdvice)}
      />
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 2, borderColor: colors.primary },
  text: { gap: spacing.xs },
  answers: { flexDirection: 'row', gap: spacing.gap },
  answer: { flex: 1 },
}));
