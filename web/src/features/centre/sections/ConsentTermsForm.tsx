import { useForm } from '@mantine/form';
import { consentTermsInputSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/api';
import { LocalizedTextInput, useSchemaValidator } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import { SettingsForm, type SectionProps } from './SettingsForm';

export function ConsentTermsForm(props: SectionProps): ReactNode {
  const { t } = useTranslation('centre');
  const { consentTerms, consentVersion } = props.settings;
  const form = useForm({
    initialValues: { consentTerms },
    validate: useSchemaValidator(consentTermsInputSchema),
  });

  return (
    <SettingsForm
      {...props}
      form={form}
      save={body => api.post('/centre/consent-terms', { body })}
      confirmation={{
        title: t('consent.publishTitle'),
        message: t('consent.publishMessage'),
        confirmLabel: t('consent.publish'),
      }}
    >
      {consentVersion === 0 ? (
        <Banner tone="warning">{t('consent.starterWarning')}</Banner>
      ) : (
        <Banner tone="primary">{t('consent.currentVersion', { version: consentVersion })}</Banner>
      )}
      <LocalizedTextInput
        label={t('consent.terms')}
        multiline
        minRows={12}
        {...form.getInputProps('consentTerms')}
      />
    </SettingsForm>
  );
}
