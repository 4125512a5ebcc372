import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelinePage } from '../../features/patientRecord/localTimeline';
import type { GetEntryAction } from '../../features/patientRecord/useOwnEntryAction';
import { useFormatter } from '../../shared/localisation';
import {
  Button,
  ListCard,
  ListRow,
  QueryState,
  SectionHeader,
  SkeletonRows,
  type QueryResult,
} from '../../shared/ui';
import { TimelineRow } from './TimelineRow';

export const LATEST_ENTRY_COUNT = 4;

interface LatestActivityProps {
  query: QueryResult<TimelinePage>;
  timeZone: string;
  getEntryAction: GetEntryAction;
  onOpenTimeline: () => void;
}

export function LatestActivity({
  query,
  timeZone,
  getEntryAction,
  onOpenTimeline,
}: LatestActivityProps): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { language, formatDateTime } = useFormatter(timeZone);
  return (
    <>
      <SectionHeader title={t('timeline.latest')} />
      <QueryState query={query} skeleton={<SkeletonRows />} isCompact>
        {({ entries }) => (
          <ListCard>
            {entries.map(entry => (
              <TimelineRow
                key={entry.id}
                entry={entry}
                language={language}
                timeText={formatDateTime(entry.occurredAt)}
                onPress={getEntryAction(entry)}
              />
            ))}
            {entries.length > 0 ? (
              <Button label={t('timeline.open')} variant="plain" onPress={onOpenTimeline} />
            ) : (
              <ListRow
                icon={History}
                tone="neutral"
                title={t('timeline.emptyTitle')}
                subtitle={t('timeline.emptyMessage')}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
