import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { useDrugCatalog } from '../../drugs/useDrugCatalog';

export function DrugMultiSelect(props: MultiSelectProps): ReactNode {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { drugs } = useDrugCatalog();

  return (
    <MultiSelect
      searchable
      hidePickedOptions
      nothingFoundMessage={t('states.noResults')}
      data={drugs.map(drug => ({ value: drug.id, label: localize(drug.name) }))}
      {...props}
    />
  );
}
