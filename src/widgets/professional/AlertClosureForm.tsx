import { useNavigation } from '@react-navigation/native';
import {
  alertOutcomeSchema,
  isUnretractedRedInteractionAlert,
  MAX_ALERT_NOTE_LENGTH,
  stopRuleDecisionSchema,
} from '@senda/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseAlert, type Alert } from '../../features/professional/alerts';
import { useAlertClosureForm } from '../../features/professional/useAlertClosureForm';
import { useFormatter } from '../../shared/localisation';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  DiscardSheet,
  ErrorBanner,
  FieldMessage,
  FormTextField,
  OptionCard,
  SectionHeader,
  Switch,
  useDiscardGuard,
  useToast,
} from '../../shared/ui';

export function AlertClosureForm({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const { localizeText, formatList } = useFormatter();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setValue } = useAlertClosureForm(alert);
  const guard = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const unseenOccurrences = alert.occurrences.slice(useWatch({ control, name: 'occurrenceCount' }));
  const isAdmitted = useWatch({ control, name: 'outcome' }) === 'admitted';
  const closure = useCloseAlert(alert, () => {
    showToast({ message: t('closure.done') });
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function acknowledgeOccurrences(): void {
    setValue('occurrenceCount', alert.occurrences.length);
    closure.reset();
  }

  return (
    <>
      <SectionHeader title={t('closure.title')} />
      {isUnretractedRedInteractionAlert(alert) && (
        <Banner tone="warning" icon={Hand} message={t('closure.interactionRemains')} />
      )}
      <Card>
        <Controller
          control={control}
          name="outcome"
          render={({ field, fieldState }) => (
            <>
              <ChipGroup label={t('closure.title')}>
                {alertOutcomeSchema.options.map(outcome => (
                  <Chip
                    key={outcome}
                    label={t(`closure.outcomes.${outcome}`)}
                    isSelected={outcome === field.value}
                    onPress={() => field.onChange(outcome)}
                  />
                ))}
              </ChipGroup>
              <FieldMessage error={fieldState.error && t('closure.outcomeRequired')} />
            </>
          )}
        />
        {isAdmitted && (
          <Controller
            control={control}
            name="pausesFollowUp"
            render={({ field }) => (
              <Switch
                label={t('closure.pauseFollowUp')}
                description={t('closure.pauseFollowUpHint')}
                value={field.value ?? false}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('closure.note')}
          multiline
          maxLength={MAX_ALERT_NOTE_LENGTH}
        />
        {alert.sourceType === 'symptom' && (
          <FormTextField
            control={control}
            name="teamNote"
            label={t('closure.patientNote')}
            hint={t('closure.patientNoteHint')}
            multiline
          />
        )}
      </Card>
      {alert.stopRuleDrugNames.length > 0 && (
        <Controller
          control={control}
          name="stopRuleDecision"
          render={({ field, fieldState }) => (
            <>
              <Banner
                tone="warning"
                icon={Hand}
                title={t('closure.decision', {
                  drugNames: formatList(alert.stopRuleDrugNames.map(localizeText)),
                })}
                message={t('closure.decisionHint')}
              />
              {stopRuleDecisionSchema.options.map(decision => (
                <OptionCard
                  key={decision}
                  title={t(`closure.decisions.${decision}`)}
                  isSelected={decision === field.value}
                  onPress={() => field.onChange(decision)}
                />
              ))}
              <FieldMessage error={fieldState.error && t('closure.decisionRequired')} />
            </>
          )}
        />
      )}
      {unseenOccurrences.length > 0 ? (
        <Banner
          tone="warning"
          icon={BellRing}
          title={t('errors.alert_changed')}
          message={formatList(unseenOccurrences.map(({ title }) => localizeText(title)))}
          action={{ label: t('closure.acknowledge'), onPress: acknowledgeOccurrences }}
        />
      ) : (
        <ErrorBanner error={closure.error} />
      )}
      <Button
        label={t('closure.submit')}
        isDisabled={unseenOccurrences.length > 0}
        isLoading={closure.isPending}
        onPress={handleSubmit(values =>
          closure.mutate({
            ...values,
            teamNote: values.teamNote || undefined,
            pausesFollowUp: isAdmitted ? values.pausesFollowUp : undefined,
          }),
        )}
      />
      <DiscardSheet guard={guard} />
    </>
  );
}
