import { Chip, Group, Title } from '@mantine/core';
import { getLocalDate, TIMELINE_CATEGORIES, type TimelineEntry } from '@senda/domain';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { useUrlState } from '../../../shared/routing';
import { EmptyState, QueryState, SectionCard } from '../../../shared/ui';
import { ShowMoreButton } from '../ShowMoreButton';
import { usePatientRecord } from '../usePatientRecord';
import classes from './timeline.module.css';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const FILTERS = ['all', ...TIMELINE_CATEGORIES] as const;

function groupByDay(entries: TimelineEntry[], timeZone: string): [string, TimelineEntry[]][] {
  const entriesByDate = new Map<string, TimelineEntry[]>();
  for (const entry of entries) {
    const date = getLocalDate(entry.occurredAt, timeZone);
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return [...entriesByDate];
}

export function TimelineTab(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { patient } = usePatientRecord();
  const { formatDay } = useFormat(patient.timeZone);
  const { getOption, update } = useUrlState();
  const filter = getOption('category', FILTERS);
  const query = useTimeline(patient.id, filter === 'all' ? {} : { category: filter });

  return (
    <SectionCard title={t('tabs.timeline')}>
      <Group role="radiogroup" aria-label={t('timeline.filterLabel')} gap="xs" mb="md">
        {FILTERS.map(name => (
          <Chip
            key={name}
            type="radio"
            name="category"
            checked={name === filter}
            onChange={() => update({ category: name })}
          >
            {t(`timeline.filters.${name}`)}
          </Chip>
        ))}
      </Group>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon={History}
            title={t('timeline.empty')}
            description={t(filter === 'all' ? 'timeline.emptyHint' : 'timeline.filterHint')}
          />
        }
      >
        {entries =>
          groupByDay(entries, patient.timeZone).map(([date, dayEntries]) => (
            <div key={date} className={classes.day}>
              <Title order={3} size="h4">
                {formatDay(date)}
              </Title>
              <ul className={classes.list}>
                {dayEntries.map(entry => (
                  <TimelineRow key={entry.id} entry={entry} />
                ))}
              </ul>
            </div>
          ))
        }
      </QueryState>
      <ShowMoreButton query={query} />
    </SectionCard>
  );
}
