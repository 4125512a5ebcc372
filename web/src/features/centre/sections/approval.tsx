import { Button, Checkbox, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { setupCompletionSchema } from '@senda/domain';
import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { api, useApiMutation } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useSchemaValidator } from '../../../shared/forms';
import { Banner } from '../../../shared/ui';
import type { SectionProps } from './SettingsForm';

const CONTENT_LINKS = [
  { name: 'symptoms', to: '/protocols/symptoms' },
  { name: 'measurements', to: '/protocols/measurements' },
  { name: 'questionnaires', to: '/questionnaires' },
  { name: 'drugs', to: '/drugs' },
] as const;

const approvalSchema = setupCompletionSchema
  .pick({ contentApprovedBy: true })
  .extend({ isConfirmed: z.literal(true) });

function ContentLinks(): ReactNode {
  const { t } = useTranslation('centre');

  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
      {CONTENT_LINKS.map(({ name, to }) => (
        <Button
          key={name}
          component={Link}
          to={to}
          target="_blank"
          variant="default"
          justify="space-between"
          rightSection={<ExternalLink size={16} role="img" aria-label={t('approval.newTab')} />}
        >
          {t(`approval.content.${name}`)}
        </Button>
      ))}
    </SimpleGrid>
  );
}

export function ApprovalForm({ isTotpRequired }: { isTotpRequired: boolean }): ReactNode {
  const { t } = useTranslation('centre');
  const form = useForm({
    initialValues: { contentApprovedBy: '', isConfirmed: false },
    validate: useSchemaValidator(approvalSchema, {
      isConfirmed: t('approval.confirmationRequired'),
    }),
  });
  const completion = useApiMutation({
    mutationFn: ({ contentApprovedBy }: typeof form.values) =>
      api.post('/centre/setup', { body: { contentApprovedBy, isTotpRequired } }),
    form,
  });

  return (
    <form noValidate onSubmit={form.onSubmit(values => completion.mutate(values))}>
      <Stack>
        <Banner tone="warning" title={t('approval.warningTitle')}>
          {t('approval.warning')}
        </Banner>
        <ContentLinks />
        <TextInput
          label={t('approval.approvedBy')}
          description={t('approval.approvedByHint')}
          required
          {...form.getInputProps('contentApprovedBy')}
        />
        <Checkbox
          label={t('approval.confirmation')}
          {...form.getInputProps('isConfirmed', { type: 'checkbox' })}
        />
        <Button type="submit" ml="auto" mt="sm" loading={completion.isPending}>
          {t('approval.submit')}
        </Button>
      </Stack>
    </form>
  );
}

export function ApprovalRecord({
  settings: { contentApprovedAt, contentApprovedBy },
}: SectionProps): ReactNode {
  const { t } = useTranslation('centre');
  const { formatDate } = useFormat();

  return (
    <Stack>
      {contentApprovedAt && (
        <Banner tone="success">
          {t('approval.record', { name: contentApprovedBy, date: formatDate(contentApprovedAt) })}
        </Banner>
      )}
      <ContentLinks />
    </Stack>
  );
}
