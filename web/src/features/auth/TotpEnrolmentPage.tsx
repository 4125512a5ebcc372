import {
  Center,
  Checkbox,
  Code,
  QRCode,
  SimpleGrid,
  Skeleton,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { formatCode } from '@senda/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryClient } from '../../shared/api';
import { reloadAccount } from '../../shared/session';
import { CopyTextButton, QueryState } from '../../shared/ui';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { SignOutButton } from './SignOutButton';

interface TotpEnrolmentPageProps {
  /** Called before the authenticator is enabled. The page must then stay until `onFinish`. */
  onStart: () => void;
  onFinish: () => void;
}

export function TotpEnrolmentPage({ onStart, onFinish }: TotpEnrolmentPageProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const secretQuery = useQuery({
    queryKey: ['totpSecret'],
    queryFn: () => api.post('/account/totp'),
    // Each request replaces the secret, so a refetch would void the code already scanned.
    staleTime: 'static',
  });
  const form = useForm({
    initialValues: { totpCode: '' },
    validate: { totpCode: isNotEmpty(t('common:validation.required')) },
  });
  const confirmation = useMutation({
    mutationFn: (body: typeof form.values) => api.post('/account/totp/confirm', { body }),
    onMutate: onStart,
  });

  if (confirmation.data) {
    return (
      <BackupCodesStep codes={confirmation.data.backupCodes.map(formatCode)} onFinish={onFinish} />
    );
  }
  return (
    <AuthLayout title={t('totp.title')} description={t('totp.description')}>
      <QueryState query={secretQuery} skeleton={<Skeleton height={360} radius="lg" />}>
        {({ secret, uri }) => (
          <AuthForm
            submitLabel={t('totp.submit')}
            error={confirmation.error}
            isPending={confirmation.isPending}
            onSubmit={form.onSubmit(values => confirmation.mutate(values))}
          >
            <Center>
              <QRCode value={uri} size={184} aria-label={t('totp.qrCode')} />
            </Center>
            <Stack gap={4} align="center">
              <Text c="dimmed">{t('totp.manualEntry')}</Text>
              <Code role="group" aria-label={t('totp.key')} fz="sm" p="xs" ta="center">
                {secret.replace(/.{4}(?=.)/g, '$& ')}
              </Code>
            </Stack>
            <TextInput
              size="md"
              label={t('fields.totpCode')}
              description={t('totp.codeHint')}
              inputMode="numeric"
              autoComplete="one-time-code"
              maxLength={32}
              {...form.getInputProps('totpCode')}
            />
          </AuthForm>
        )}
      </QueryState>
      <SignOutButton />
    </AuthLayout>
  );
}

function BackupCodesStep({
  codes,
  onFinish,
}: {
  codes: string[];
  onFinish: () => void;
}): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({
    initialValues: { isSaved: false },
    validate: { isSaved: isNotEmpty(t('backupCodes.saveFirst')) },
  });
  const completion = useMutation({
    mutationFn: reloadAccount,
    onSuccess: () => {
      // They hold the refusals from before the enrolment.
      queryClient.removeQueries({ type: 'inactive' });
      onFinish();
    },
  });

  return (
    <AuthLayout title={t('backupCodes.title')} description={t('backupCodes.description')}>
      <SimpleGrid
        component="ul"
        aria-label={t('backupCodes.label')}
        cols={2}
        spacing="xs"
        m={0}
        p={0}
      >
        {codes.map(code => (
          <Center
            component="li"
            key={code}
            ff="monospace"
            fz="md"
            fw={600}
            py="xs"
            bdrs="md"
            bg="var(--senda-surfaceMuted)"
          >
            {code}
          </Center>
        ))}
      </SimpleGrid>
      <CopyTextButton text={codes.join('\n')} />
      <AuthForm
        submitLabel={t('common:actions.continue')}
        error={completion.error}
        isPending={completion.isPending}
        onSubmit={form.onSubmit(() => completion.mutate())}
      >
        <Checkbox
          label={t('backupCodes.saved')}
          {...form.getInputProps('isSaved', { type: 'checkbox' })}
        />
      </AuthForm>
    </AuthLayout>
  );
}
