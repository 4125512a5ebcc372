import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, SectionCard } from '../../../shared/ui';
import { usePatientRecord } from '../usePatientRecord';
import classes from './timeline.module.css';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const ENTRY_COUNT = 6;

export function LatestActivityCard(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const query = useTimeline(usePatientRecord().patient.id, { limit: ENTRY_COUNT });

  return (
    <SectionCard title={t('timeline.latest')}>
      <QueryState
        query={query}
        isCompact
        empty={<EmptyState icon={History} title={t('timeline.empty')} />}
      >
        {entries => (
          <ul className={classes.list}>
            {entries.map(entry => (
              <TimelineRow key={entry.id} entry={entry} isCompact />
            ))}
          </ul>
        )}
      </QueryState>
    </SectionCard>
  );
}
