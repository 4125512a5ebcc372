import { MAX_SEARCH_LENGTH } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchText } from '../../features/professional/useSearchText';
import { ErrorBanner, ListScreen, SearchField, SkeletonCard } from '../../shared/ui';
import { TeamQueryState } from './TeamQueryState';

interface WorklistProps<Item> {
  header: ReactNode;
  search?: SearchText;
  filters: ReactNode;
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** A whole tab of professional mode: search, filters and a list that loads as it scrolls. */
export function Worklist<Item extends { id: string }>({
  header,
  search,
  filters,
  query,
  emptyState,
  renderItem,
}: WorklistProps<Item>): ReactElement {
  const { t } = useTranslation('professional');
  return (
    <ListScreen
      header={header}
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.controls}>
          {search && (
            <SearchField
              label={t('search')}
              maxLength={MAX_SEARCH_LENGTH}
              value={search.text}
              onChangeText={search.setText}
            />
          )}
          {filters}
          {query.data && <ErrorBanner error={query.error} />}
        </View>
      }
      ListEmptyComponent={<TeamQueryState query={query}>{() => emptyState}</TeamQueryState>}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonCard /> : null}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      onRefresh={() => query.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap },
});
