import { spacing } from '@senda/theme';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../features/navigation';
import {
  useQuestionnaireResponses,
  useAvailableQuestionnaires,
} from '../../features/questionnaires/hooks';
import { useSyncNow } from '../../features/sync/hooks';
import {
  EmptyState,
  ListCard,
  ListCardItem,
  ListScreen,
  QueryState,
  SectionHeader,
  SkeletonRows,
  StackHeader,
} from '../../shared/ui';
import { QuestionnaireRow } from '../../widgets/questionnaires/QuestionnaireRow';
import { ResponseRow } from '../../widgets/questionnaires/ResponseRow';

const PAGE_SIZE = 30;

export function QuestionnairesScreen({ navigation }: ScreenProps<'Questionnaires'>): ReactElement {
  const { t } = useTranslation('questionnaires');
  const syncNow = useSyncNow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const questionnairesQuery = useAvailableQuestionnaires();
  const responsesQuery = useQuestionnaireResponses(limit);
  const responses = responsesQuery.data ?? [];

  return (
    <ListScreen
      header={<StackHeader title={t('list.title')} />}
      data={responses}
      keyExtractor={response => response.id}
      onRefresh={syncNow}
      onEndReached={() => setLimit(responses.length + PAGE_SIZE)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <QueryState query={questionnairesQuery} skeleton={<SkeletonRows count={2} />} isCompact>
            {items =>
              items.length > 0 && (
                <ListCard>
                  {items.map(item => (
                    <QuestionnaireRow key={item.key} content={item} />
                  ))}
                </ListCard>
              )
            }
          </QueryState>
          <SectionHeader title={t('list.history')} />
        </View>
      }
      ListEmptyComponent={
        <QueryState query={responsesQuery} skeleton={<SkeletonRows />} isCompact>
          {() => (
            <EmptyState
              icon={ClipboardList}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )}
        </QueryState>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === responses.length - 1}>
          <ResponseRow
            response={item}
            onPress={() => navigation.navigate('QuestionnaireResult', { responseId: item.id })}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
});
