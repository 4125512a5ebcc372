import {
  Button,
  Group,
  PasswordInput,
  SegmentedControl,
  SimpleGrid,
  Stack,
  Text,
  useMantineColorScheme,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { currentPasswordSchema, newPasswordSchema } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { Monitor, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, useApiMutation } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useSchemaValidator } from '../../shared/forms';
import { useProfessional } from '../../shared/session';
import {
  IconCircle,
  LanguageSwitch,
  PageHeader,
  QueryState,
  SectionCard,
  StatusBadge,
} from '../../shared/ui';
import { NewPasswordInput } from './fields';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;
const passwordFormSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const { name, role, email } = useProfessional();

  return (
    <>
      <PageHeader
        title={t('navigation.account')}
        description={[name, t(`roles.${role}`), email].join(' · ')}
      />
      <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
        <Stack>
          <PreferencesCard />
          <PasswordCard />
        </Stack>
        <DevicesCard />
      </SimpleGrid>
    </>
  );
}

function PreferencesCard(): ReactNode {
  const { t } = useTranslation(['common', 'auth']);
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <SectionCard title={t('auth:account.preferences')}>
      <Stack gap="sm">
        <Group justify="space-between">
          <Text>{t('language.label')}</Text>
          <LanguageSwitch />
        </Group>
        <Group justify="space-between">
          <Text>{t('colorScheme.label')}</Text>
          <SegmentedControl
            aria-label={t('colorScheme.label')}
            value={colorScheme}
            data={COLOR_SCHEMES.map(scheme => ({
              value: scheme,
              label: t(`colorScheme.${scheme}`),
            }))}
            onChange={setColorScheme}
          />
        </Group>
      </Stack>
    </SectionCard>
  );
}

function PasswordCard(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: useSchemaValidator(passwordFormSchema),
  });
  const change = useApiMutation({
    mutationFn: (body: typeof form.values) => api.put('/account/password', { body }),
    successMessage: t('account.passwordChanged'),
    form,
    onSuccess: form.reset,
  });

  return (
    <SectionCard title={t('account.security')} description={t('account.passwordHint')}>
      <form noValidate onSubmit={form.onSubmit(values => change.mutate(values))}>
        <Stack>
          <PasswordInput
            label={t('account.currentPassword')}
            autoComplete="current-password"
            {...form.getInputProps('currentPassword')}
          />
          <NewPasswordInput {...form.getInputProps('newPassword')} />
          <Group justify="flex-end">
            <Button type="submit" loading={change.isPending}>
              {t('account.changePassword')}
            </Button>
          </Group>
        </Stack>
      </form>
    </SectionCard>
  );
}

function DevicesCard(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { formatRelative } = useFormat();
  const sessionsQuery = useQuery({
    queryKey: ['sessions'],
    queryFn: () => api.get('/account/sessions'),
  });
  const revocation = useApiMutation({
    mutationFn: (sessionId: string) =>
      api.delete('/account/sessions/{sessionId}', { params: { sessionId } }),
    successMessage: t('account.deviceSignedOut'),
  });

  return (
    <SectionCard title={t('account.devices')} mb="auto">
      <QueryState query={sessionsQuery}>
        {({ items }) => (
          <Stack component="ul" m={0} p={0}>
            {items.map(device => (
              <Group component="li" key={device.id} gap="sm" wrap="nowrap">
                <IconCircle icon={device.client === 'web' ? Monitor : Smartphone} tone="primary" />
                <Stack gap={0} flex={1} miw={0}>
                  <Text fw={600}>{device.deviceName || t(`account.clients.${device.client}`)}</Text>
                  <Text size="xs" c="dimmed">
                    {t('account.lastUsed', { time: formatRelative(device.lastUsedAt) })}
                  </Text>
                </Stack>
                {device.isCurrent ? (
                  <StatusBadge tone="success">{t('account.currentDevice')}</StatusBadge>
                ) : (
                  <Button
                    variant="default"
                    loading={revocation.isPending && revocation.variables === device.id}
                    onClick={() => revocation.mutate(device.id)}
                  >
                    {t('common:actions.signOut')}
                  </Button>
                )}
              </Group>
            ))}
          </Stack>
        )}
      </QueryState>
    </SectionCard>
  );
}
