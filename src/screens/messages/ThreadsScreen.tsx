import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_LENGTH } from '@senda/domain';
import { spacing } from '@senda/theme';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThreadSummaries } from '../../features/messages/teamThreads';
import {
  EmptyState,
  ListCardItem,
  ListScreen,
  SearchField,
  SkeletonRows,
  TabHeader,
} from '../../shared/ui';
import { ThreadSummaryRow } from '../../widgets/messages/ThreadSummaryRow';
import { TeamQueryState } from '../../widgets/professional/TeamQueryState';

export function ThreadsScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const query = useThreadSummaries(search);
  const summaries = query.data ?? [];
  const emptyKey = search === '' ? 'empty' : 'noMatch';

  return (
    <ListScreen
      header={<TabHeader title={t('common:tabs.messages')} />}
      data={summaries}
      keyExtractor={summary => summary.patientId}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === summaries.length - 1}>
          <ThreadSummaryRow
            summary={item}
            onPress={() =>
              navigation.navigate('PatientThread', {
                patientId: item.patientId,
                patientName: item.patientName,
              })
            }
          />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <SearchField
          label={t('threads.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          containerStyle={styles.search}
        />
      }
      ListEmptyComponent={
        <TeamQueryState query={query} skeleton={<SkeletonRows />}>
          {() => (
            <EmptyState
              icon={search === '' ? MessageCircle : SearchX}
              title={t(`threads.${emptyKey}.title`)}
              message={t(`threads.${emptyKey}.message`)}
            />
          )}
        </TeamQueryState>
      }
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      onRefresh={() => query.refetch()}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  search: { marginBottom: spacing.gap },
});
