import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ASSIGNEE_FILTERS,
  useOpenAlerts,
  type AssigneeFilter,
} from '../../features/professional/alerts';
import { EmptyState, SegmentedControl, TabHeader } from '../../shared/ui';
import { AlertCard } from '../../widgets/professional/AlertCard';
import { Worklist } from '../../widgets/professional/Worklist';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('professional');
  const [filter, setFilter] = useState<AssigneeFilter>('any');
  const query = useOpenAlerts(filter);
  return (
    <Worklist
      header={<TabHeader title={t('alerts.title')} />}
      filters={
        <SegmentedControl
          label={t('filter')}
          options={ASSIGNEE_FILTERS.map(value => ({ value, label: t(`alerts.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      emptyState={
        <EmptyState
          icon={Bell}
          tone="success"
          title={t(`alerts.empty.${filter}`)}
          message={t('liveMessage')}
        />
      }
      renderItem={alert => <AlertCard alert={alert} hasPatientName />}
    />
  );
}
