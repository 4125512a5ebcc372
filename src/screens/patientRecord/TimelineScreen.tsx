import type { TimelineCategory } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnTimeline } from '../../features/patientRecord/hooks';
import { useOwnEntryAction } from '../../features/patientRecord/useOwnEntryAction';
import { usePatient } from '../../features/sync/hooks';
import { StackHeader } from '../../shared/ui';
import { TimelineList } from '../../widgets/patientRecord/TimelineList';

const PAGE_SIZE = 50;

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { timeZone } = usePatient();
  const [category, setCategory] = useState<TimelineCategory | null>(null);
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const query = useOwnTimeline(category, entryCount);
  const getEntryAction = useOwnEntryAction();

  function changeCategory(nextCategory: TimelineCategory | null): void {
    setCategory(nextCategory);
    setEntryCount(PAGE_SIZE);
  }

  return (
    <TimelineList
      header={<StackHeader title={t('timeline.title')} />}
      timeZone={timeZone}
      category={category}
      query={query}
      getEntryAction={getEntryAction}
      onCategoryChange={changeCategory}
      onLoadMore={() => setEntryCount(entryCount + PAGE_SIZE)}
    />
  );
}
