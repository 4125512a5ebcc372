import { formatMeasurement, selectSeries, type Measurement } from '@senda/domain';
import { spacing } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRecentMeasurements, useShowUrgentMeasurement } from '../../features/measurements/hooks';
import { useMeasurementForm } from '../../features/measurements/useMeasurementForm';
import type { ScreenProps } from '../../features/navigation';
import { useFormatter } from '../../shared/localisation';
import { useServices } from '../../shared/services';
import {
  Button,
  DiscardSheet,
  Screen,
  StackHeader,
  Text,
  useDiscardGuard,
  useToast,
} from '../../shared/ui';
import { MeasurementFields } from '../../widgets/measurements/MeasurementFields';
import { RejectedValueBanner } from '../../widgets/measurements/ProtocolStep';
import { SaveFailureBanner } from '../../widgets/measurements/SaveFailureBanner';
import { TakenAtFields } from '../../widgets/measurements/TakenAtFields';

function MeasurementEntry({ navigation, route }: ScreenProps<'MeasurementEntry'>): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation(['measurements', 'common']);
  const { language, formatDateTime } = useFormatter();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const showUrgentMeasurement = useShowUrgentMeasurement();
  const previous = selectSeries(useRecentMeasurements().data ?? [], type).at(-1);
  const { form, isValueRejected, isSaving, saveFailure, submitForm } = useMeasurementForm(type);
  const guard = useDiscardGuard(form.formState.isDirty);

  function showResult(measurement: Measurement): void {
    guard.allowLeaving();
    haptics.playEffect(measurement.finding ? 'warning' : 'success');
    if (measurement.finding) {
      navigation.replace('MeasurementDetail', { measurementId: measurement.id });
      void showUrgentMeasurement(measurement);
    } else {
      showToast({ message: t('entry.saved', { value: formatMeasurement(measurement, language) }) });
      navigation.goBack();
    }
  }

  function saveMeasurement(): void {
    // The keyboard would cover the advice for a value that is not saved.
    Keyboard.dismiss();
    submitForm(showResult);
  }

  return (
    <Screen
      header={<StackHeader title={t(`types.${type}`)} />}
      footer={
        <Button
          label={t('common:actions.save')}
          icon={Check}
          isLoading={isSaving}
          onPress={saveMeasurement}
        />
      }
    >
      {!isValueRejected && !saveFailure && (
        <View style={styles.heading}>
          <Text variant="title" isHeading>
            {t(`entry.questions.${type}`)}
          </Text>
          {previous && (
            <Text color="textMuted">
              {t('entry.previous', {
                value: formatMeasurement(previous, language),
                time: formatDateTime(previous.takenAt),
              })}
            </Text>
          )}
        </View>
      )}
      {isValueRejected && <RejectedValueBanner title={t('entry.notSaved')} />}
      {saveFailure && <SaveFailureBanner {...saveFailure} />}
      <MeasurementFields type={type} form={form} onSubmit={saveMeasurement} />
      <TakenAtFields form={form} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

/** The key discards typed values when a reminder reopens this route for another type. */
export function MeasurementEntryScreen(props: ScreenProps<'MeasurementEntry'>): ReactElement {
  return <MeasurementEntry key={props.route.params.type} {...props} />;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.sm },
});
