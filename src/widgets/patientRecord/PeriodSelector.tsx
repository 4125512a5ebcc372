import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_NAMES, type PeriodSelection } from '../../features/patientRecord/useRecordPeriod';
import { SegmentedControl } from '../../shared/ui';

export function PeriodSelector({ selection }: { selection: PeriodSelection }): ReactElement {
  const { t } = useTranslation('patientRecord');
  return (
    <SegmentedControl
      label={t('period.label')}
      options={PERIOD_NAMES.map(value => ({ value, label: t(`period.${value}`) }))}
      value={selection.name}
      onChange={selection.setName}
    />
  );
}
