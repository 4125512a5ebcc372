import { createEmptyDrugBody, type DrugBody } from '@senda/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentList } from '../../shared/content';
import { useFormat } from '../../shared/format';
import { PageHeader } from '../../shared/ui';
import { DrugPicture } from './DrugPicture';

function createDrugBody(name: string): DrugBody {
  return {
    ...createEmptyDrugBody(),
    name: { en: name, es: '' },
    activeIngredient: name.toLowerCase(),
  };
}

export function DrugsPage(): ReactNode {
  const { t } = useTranslation('drugs');
  const { localize } = useFormat();

  return (
    <>
      <PageHeader title={t('title')} description={t('subtitle')} />
      <ContentList
        kind="drug"
        label={t('title')}
        creation={{ label: t('newDrug'), createBody: createDrugBody }}
        describeItem={({ name, category, brands, presentations }) => ({
          title: localize(name),
          detail: [t(`categories.${category}`), ...brands].join(' · '),
          leading: <DrugPicture name={localize(name)} presentation={presentations[0]} size={40} />,
        })}
      />
    </>
  );
}
