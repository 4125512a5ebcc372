import { Button, Checkbox, Radio, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  alertClosureSchema,
  alertOutcomeSchema,
  isUnretractedRedInteractionAlert,
  MAX_ALERT_NOTE_LENGTH,
  type AlertClosure,
} from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useApiMutation } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { FormModal, useSchemaValidator } from '../../shared/forms';
import { Banner } from '../../shared/ui';
import { StopRuleDecisionInput, TeamNoteInput } from '../symptoms/ReportClosureFields';
import { getRetractionKind, LEVEL_APPEARANCES } from './alertAppearance';
import { useOpenPatientAlerts, type Alert } from './queries';

const closureWithDecisionSchema = alertClosureSchema.required({ stopRuleDecision: true });

interface CloseAlertModalProps {
  /** The alert as the professional saw it when they opened the form. */
  initialAlert: Alert;
  onClose: () => void;
}

export function CloseAlertModal({ initialAlert, onClose }: CloseAlertModalProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { localize, formatDayTime } = useFormat();
  const { id: alertId, patient } = initialAlert;
  const openAlerts = useOpenPatientAlerts(patient.id).data?.items;
  const alert = openAlerts?.find(({ id }) => id === alertId) ?? initialAlert;
  const { occurrences, stopRuleDrugNames } = alert;
  const needsDecision = stopRuleDrugNames.length > 0;

  const form = useForm<Partial<AlertClosure>>({
    initialValues: {
      note: '',
      teamNote: '',
      pausesFollowUp: true,
      occurrenceCount: initialAlert.occurrences.length,
    },
    validate: useSchemaValidator(needsDecision ? closureWithDecisionSchema : alertClosureSchema),
  });
  const hasUnreadOccurrence = form.values.occurrenceCount !== occurrences.length;
  const closing = useApiMutation({
    mutationFn: (body: AlertClosure) =>
      api.post('/patients/{patientId}/alerts/{alertId}/close', {
        params: { patientId: patient.id, alertId },
        body,
      }),
    successMessage: t('closure.done'),
    form,
    onSuccess: onClose,
  });

  return (
    <FormModal
      title={t('closure.action')}
      submitLabel={t('closure.submit')}
      size={580}
      isDirty={form.isDirty()}
      isPending={closing.isPending}
      isSubmitDisabled={hasUnreadOccurrence}
      onSubmit={form.onSubmit(values => closing.mutate(alertClosureSchema.parse(values)))}
      onClose={onClose}
    >
      <Banner
        {...LEVEL_APPEARANCES[alert.level]}
        title={`${patient.name} · ${patient.recordNumber}`}
      >
        {occurrences.map((occurrence, index) => (
          <Text key={index}>
            {localize(occurrence.title)} · {formatDayTime(occurrence.raisedAt)}
            {occurrence.retractedAt && ` · ${t(`retraction.${getRetractionKind(alert)}.all`)}`}
          </Text>
        ))}
      </Banner>
      {isUnretractedRedInteractionAlert(alert) && (
        <Banner tone="warning">{t('closure.interactionRemains')}</Banner>
      )}
      {hasUnreadOccurrence && (
        <Banner
          tone="primary"
          actions={
            <Button onClick={() => form.setFieldValue('occurrenceCount', occurrences.length)}>
              {t('closure.acknowledge')}
            </Button>
          }
        >
          {t('errors.alert_changed')}
        </Banner>
      )}
      <Radio.Group
        label={t('closure.outcome')}
        {...form.getInputProps('outcome')}
        value={form.values.outcome ?? null}
      >
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" my="xs">
          {alertOutcomeSchema.options.map(outcome => (
            <Radio key={outcome} value={outcome} label={t(`outcomes.${outcome}`)} />
          ))}
        </SimpleGrid>
      </Radio.Group>
      {form.values.outcome === 'admitted' && (
        <Checkbox
          label={t('closure.pauseFollowUp')}
          description={t('closure.pauseFollowUpHint')}
          {...form.getInputProps('pausesFollowUp', { type: 'checkbox' })}
        />
      )}
      {needsDecision && (
        <StopRuleDecisionInput
          drugNames={stopRuleDrugNames}
          {...form.getInputProps('stopRuleDecision')}
        />
      )}
      <Textarea
        label={t('closure.note')}
        autosize
        minRows={2}
        maxLength={MAX_ALERT_NOTE_LENGTH}
        {...form.getInputProps('note')}
      />
      {alert.sourceType === 'symptom' && <TeamNoteInput {...form.getInputProps('teamNote')} />}
    </FormModal>
  );
}
