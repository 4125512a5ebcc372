import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_NAMES, type PeriodName } from './periods';

interface PeriodControlProps {
  value: PeriodName;
  onChange: (value: PeriodName) => void;
}

export function PeriodControl({ value, onChange }: PeriodControlProps): ReactNode {
  const { t } = useTranslation('patientRecord');

  return (
    <SegmentedControl
      aria-label={t('period.label')}
      value={value}
      data={PERIOD_NAMES.map(name => ({ value: name, label: t(`period.${name}`) }))}
      onChange={onChange}
    />
  );
}
