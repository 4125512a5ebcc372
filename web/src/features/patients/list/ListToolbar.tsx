import { Group, NativeSelect, SegmentedControl } from '@mantine/core';
import type { Schemas } from '@senda/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAIN_FILTERS,
  OTHER_FILTERS,
  SORTS,
  type PatientFilter,
  type PatientSort,
} from './listOptions';
import classes from './PatientList.module.css';

interface ListToolbarProps {
  counts: Schemas['PatientCounts'] | undefined;
  filter: PatientFilter;
  sort: PatientSort;
  onChange: (changes: Record<string, string>) => void;
}

export function ListToolbar({ counts, filter, sort, onChange }: ListToolbarProps): ReactNode {
  const { t } = useTranslation('patients');
  const otherFilter = OTHER_FILTERS.find(option => option === filter);

  return (
    <Group justify="space-between" gap="sm" mb={4}>
      <SegmentedControl<PatientFilter>
        aria-label={t('filters.label')}
        value={filter}
        data={MAIN_FILTERS.map(option => ({
          value: option.filter,
          label: `${t(`filters.${option.filter}`)} ${counts?.[option.countName] ?? ''}`,
        }))}
        onChange={value => onChange({ filter: value })}
      />
      <Group gap="xs">
        <NativeSelect
          aria-label={t('filters.more')}
          radius="xl"
          classNames={{ input: classes.select }}
          data-active={otherFilter !== undefined}
          value={otherFilter ?? ''}
          data={[
            { value: '', label: t('filters.more') },
            ...OTHER_FILTERS.map(value => ({ value, label: t(`filters.${value}`) })),
          ]}
          onChange={event => onChange({ filter: event.currentTarget.value })}
        />
        <NativeSelect
          aria-label={t('sorts.label')}
          radius="xl"
          classNames={{ input: classes.select }}
          value={sort}
          data={SORTS.map(value => ({ value, label: t(`sorts.${value}`) }))}
          onChange={event => onChange({ sort: event.currentTarget.value })}
        />
      </Group>
    </Group>
  );
}
