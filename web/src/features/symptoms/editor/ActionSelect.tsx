import { Select, type SelectProps } from '@mantine/core';
import { SYMPTOM_ACTIONS } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ActionSelect(props: SelectProps): ReactNode {
  const { t } = useTranslation('symptoms');

  return (
    <Select
      allowDeselect={false}
      data={SYMPTOM_ACTIONS.map(value => ({ value, label: t(`actions.${value}`) }))}
      {...props}
    />
  );
}
