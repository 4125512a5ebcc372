import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryState,
  Screen,
  SkeletonDetail,
  StackHeader,
  type QueryResult,
} from '../../shared/ui';
import { CallTeamButton } from './CallTeamButton';
import { GetHelpButton } from './GetHelpButton';

/** Fills a report's screen while it loads, after a read error, and after the server refuses it. */
export function ReportFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation('symptoms');
  const footer = (
    <>
      <GetHelpButton />
      {query.data === null && <CallTeamButton variant="primary" />}
    </>
  );
  return (
    <Screen header={<StackHeader title={t('list.title')} />} footer={footer}>
      <QueryState query={query} skeleton={<SkeletonDetail />}>
        {() => (
          <EmptyState
            icon={CloudAlert}
            tone="warning"
            title={t('delivery.notSent.title')}
            message={t('delivery.notSent.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
