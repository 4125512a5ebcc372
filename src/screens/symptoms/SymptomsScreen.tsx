import { useNavigation } from '@react-navigation/native';
import { spacing } from '@senda/theme';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSymptomDrafts } from '../../features/symptoms/draftHooks';
import { useActiveStopRules, useSymptomReports } from '../../features/symptoms/hooks';
import { useSyncNow } from '../../features/sync/hooks';
import { Button, EmptyState, ListScreen, QueryState, TabHeader } from '../../shared/ui';
import { ActiveStopRuleBanners } from '../../widgets/symptoms/ActiveStopRuleBanners';
import { DraftReportBanners } from '../../widgets/symptoms/DraftReportBanners';
import { EmergencyButton } from '../../widgets/symptoms/EmergencyButton';
import { ReportCard } from '../../widgets/symptoms/ReportCard';

const PAGE_SIZE = 20;

export function SymptomsScreen(): ReactElement {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const reportsQuery = useSymptomReports(limit);
  const hasStopRules = Boolean(useActiveStopRules().data?.length);
  const hasDrafts = useSymptomDrafts().length > 0;
  const banners = (
    <>
      <ActiveStopRuleBanners hasCallButton />
      <DraftReportBanners />
    </>
  );

  function loadNextPage(): void {
    if (reportsQuery.data?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <ListScreen
      header={<TabHeader title={t('list.title')} actions={<EmergencyButton />} />}
      footer={
        <Button
          label={t('list.report')}
          icon={Plus}
          onPress={() => navigation.navigate('SymptomWizard')}
        />
      }
      data={reportsQuery.data}
      keyExtractor={report => report.id}
      renderItem={({ item: report }) => (
        <ReportCard
          report={report}
          onPress={() => navigation.navigate('SymptomReport', { reportId: report.id })}
        />
      )}
      ListHeaderComponent={hasStopRules || hasDrafts ? banners : null}
      ListHeaderComponentStyle={styles.banners}
      ListEmptyComponent={
        <QueryState query={reportsQuery}>
          {() => (
            <EmptyState
              icon={ClipboardPlus}
              title={t('list.empty.title')}
              message={t('list.empty.message')}
            />
          )}
        </QueryState>
      }
      onEndReached={loadNextPage}
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.gap },
});
