import { useForm } from '@mantine/form';
import { centreSettingsInputSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/api';
import { LocalizedTextInput, useSchemaValidator } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import { SettingsForm, type SectionProps } from './SettingsForm';

const instructionsSchema = centreSettingsInputSchema.pick({ emergencyInstructions: true });

export function EmergencyInstructionsForm(props: SectionProps): ReactNode {
  const { t } = useTranslation('centre');
  const { emergencyInstructions, contentApprovedAt } = props.settings;
  const form = useForm({
    initialValues: { emergencyInstructions },
    validate: useSchemaValidator(instructionsSchema),
  });

  return (
    <SettingsForm {...props} form={form} save={body => api.patch('/centre/settings', { body })}>
      {!contentApprovedAt && <Banner tone="warning">{t('emergency.starterWarning')}</Banner>}
      <LocalizedTextInput
        label={t('emergency.steps')}
        description={t('emergency.stepsHint')}
        multiline
        minRows={8}
        {...form.getInputProps('emergencyInstructions')}
      />
    </SettingsForm>
  );
}
