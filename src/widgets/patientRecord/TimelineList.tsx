import {
  getLocalDate,
  TIMELINE_CATEGORIES,
  type TimelineCategory,
  type TimelineEntry,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { TimelinePage } from '../../features/patientRecord/localTimeline';
import type { GetEntryAction } from '../../features/patientRecord/useOwnEntryAction';
import { capitalizeText, useFormatter } from '../../shared/localisation';
import {
  Chip,
  ChipGroup,
  EmptyState,
  ListCardItem,
  ListScreen,
  QueryState,
  SectionHeader,
  SkeletonRows,
  type QueryResult,
} from '../../shared/ui';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  header: ReactNode;
  timeZone: string;
  category: TimelineCategory | null;
  query: QueryResult<TimelinePage>;
  getEntryAction: GetEntryAction;
  onCategoryChange: (category: TimelineCategory | null) => void;
  onLoadMore: () => void;
}

const FILTERS = [null, ...TIMELINE_CATEGORIES];

/** A whole screen: the category filter above entries grouped by day. */
export function TimelineList({
  header,
  timeZone,
  category,
  query,
  getEntryAction,
  onCategoryChange,
  onLoadMore,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { language, formatRelativeDay, formatTime } = useFormatter(timeZone);
  const entries = query.data?.entries;
  const localDates = useMemo(
    () => entries?.map(entry => getLocalDate(entry.occurredAt, timeZone)) ?? [],
    [entries, timeZone],
  );

  function renderEntry({ item: entry, index }: ListRenderItemInfo<TimelineEntry>): ReactElement {
    const localDate = getLocalDate(entry.occurredAt, timeZone);
    const startsDay = localDate !== localDates[index - 1];
    return (
      <>
        {startsDay && (
          <View style={styles.dayHeader}>
            <SectionHeader title={capitalizeText(formatRelativeDay(localDate))} />
          </View>
        )}
        <ListCardItem isFirst={startsDay} isLast={localDate !== localDates[index + 1]}>
          <TimelineRow
            entry={entry}
            language={language}
            timeText={formatTime(entry.occurredAt)}
            onPress={getEntryAction(entry)}
          />
        </ListCardItem>
      </>
    );
  }

  return (
    <ListScreen
      header={header}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={renderEntry}
      onEndReached={query.data?.hasMore ? onLoadMore : undefined}
      ListHeaderComponent={
        <ChipGroup label={t('timeline.filter')} isScrollable>
          {FILTERS.map(filter => (
            <Chip
              key={filter}
              label={t(`timeline.categories.${filter ?? 'all'}`)}
              isSelected={filter === category}
              onPress={() => onCategoryChange(filter)}
            />
          ))}
        </ChipGroup>
      }
      ListEmptyComponent={
        <QueryState
          query={query}
          skeleton={
            <View style={styles.dayHeader}>
              <SkeletonRows count={6} />
            </View>
          }
        >
          {() =>
            category ? (
              <EmptyState
                icon={History}
                title={t('timeline.noMatch')}
                action={{ label: t('timeline.showAll'), onPress: () => onCategoryChange(null) }}
              />
            ) : (
              <EmptyState
                icon={History}
                title={t('timeline.emptyTitle')}
                message={t('timeline.emptyMessage')}
              />
            )
          }
        </QueryState>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  dayHeader: { paddingTop: spacing.gap, paddingBottom: spacing.sm },
});
