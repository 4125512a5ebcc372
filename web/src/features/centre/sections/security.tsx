import { Stack, Switch, type SwitchProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/api';
import { Banner } from '../../../shared/ui';
import { SettingsForm, type SectionProps } from './SettingsForm';

export function TotpSwitch(props: SwitchProps): ReactNode {
  const { t } = useTranslation('centre');

  return (
    <Stack gap="lg" mt="xs">
      <Switch
        size="md"
        label={t('security.totp')}
        description={t('security.totpHint')}
        {...props}
      />
      <Banner tone="neutral" icon={Lock}>
        {t('security.idleLock')}
      </Banner>
    </Stack>
  );
}

export function SecurityForm(props: SectionProps): ReactNode {
  const { t } = useTranslation('centre');
  const form = useForm({ initialValues: { isTotpRequired: props.settings.isTotpRequired } });
  const change = form.values.isTotpRequired ? 'enable' : 'disable';

  return (
    <SettingsForm
      {...props}
      form={form}
      save={body => api.patch('/centre/settings', { body })}
      confirmation={{
        title: t(`security.${change}.title`),
        message: t(`security.${change}.message`),
        confirmLabel: t(`security.${change}.confirm`),
      }}
    >
      <TotpSwitch {...form.getInputProps('isTotpRequired', { type: 'checkbox' })} />
    </SettingsForm>
  );
}
