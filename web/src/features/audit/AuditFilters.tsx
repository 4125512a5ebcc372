import { Group, NativeSelect, SegmentedControl, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { QueryOf } from '@senda/api-client';
import { localDateSchema } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUrlState } from '../../shared/routing';
import { SearchInput } from '../../shared/ui';
import { useStaff } from '../staff/useStaff';

const KINDS = ['all', 'read', 'write'] as const;
const DATE_FIELDS = ['fromDate', 'toDate'] as const;

export function useAuditFilter(): QueryOf<'get', '/audit-entries'> {
  const url = useUrlState();
  return {
    q: url.getText('q'),
    kind: url.getOption('kind', KINDS),
    professionalId: url.getText('professionalId') || undefined,
    // A date input reports a half-typed year, such as 0020, as a date.
    fromDate: localDateSchema.safeParse(url.getText('fromDate')).data,
    toDate: localDateSchema.safeParse(url.getText('toDate')).data,
  };
}

export function AuditFilters(): ReactNode {
  const { t } = useTranslation('audit');
  const { update } = useUrlState();
  const filter = useAuditFilter();
  const staff = useStaff().data?.items ?? [];

  return (
    <Stack gap="sm" mb="xs">
      <Group justify="space-between" gap="sm">
        <SegmentedControl
          aria-label={t('filters.kind')}
          value={filter.kind}
          data={KINDS.map(value => ({ value, label: t(`filters.kinds.${value}`) }))}
          onChange={kind => update({ kind })}
        />
        <SearchInput
          label={t('filters.patient')}
          value={filter.q ?? ''}
          onChange={q => update({ q })}
        />
      </Group>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <NativeSelect
          label={t('columns.professional')}
          value={filter.professionalId ?? ''}
          data={[
            { value: '', label: t('filters.anyone') },
            ...staff.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={event => update({ professionalId: event.currentTarget.value })}
        />
        {DATE_FIELDS.map(field => (
          <TextInput
            key={field}
            type="date"
            label={t(`filters.${field}`)}
            defaultValue={filter[field]}
            onChange={event => update({ [field]: event.currentTarget.value })}
          />
        ))}
      </SimpleGrid>
    </Stack>
  );
}
