import { findDrug, MAX_MEDICATION_NAME_LENGTH, type Drug, type DrugCatalog } from '@senda/domain';
import Leaf from 'lucide-react-native/icons/leaf';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrugSearch } from '../../../features/medications/useDrugSearch';
import { useFormatter } from '../../../shared/localisation';
import { Banner, ListCard, ListRow, SearchField } from '../../../shared/ui';
import { DrugImage } from '../DrugImage';

interface DrugStepProps {
  catalog: DrugCatalog;
  initialQuery: string;
  /** `drug` is null for a name that the table lacks. */
  onChoose: (drug: Drug | null, name: string) => void;
}

export function DrugStep({ catalog, initialQuery, onChoose }: DrugStepProps): ReactElement {
  const { t } = useTranslation('medications');
  const { localizeText } = useFormatter();
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  const drugs = useDrugSearch(catalog, query);
  const namedDrug = findDrug(catalog, { drugId: null, name: query });
  // Free text beside the drug that it names would be a second way to choose the same entry.
  const offersFreeText = !drugs.some(drug => drug.id === namedDrug?.id);

  return (
    <>
      <SearchField
        label={t('form.drug.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_MEDICATION_NAME_LENGTH}
        autoFocus
      />
      {query === '' ? (
        <Banner icon={Leaf} message={t('form.drug.tip')} />
      ) : (
        <ListCard>
          {drugs.map(drug => {
            const name = localizeText(drug.name);
            const { strength, form } = drug.presentations[0] ?? { strength: '', form: 'tablet' };
            return (
              <ListRow
                key={drug.id}
                title={name}
                subtitle={drug.brands.join(' · ')}
                leading={
                  <DrugImage medication={{ drugId: drug.id, name, strength, form }} size={44} />
                }
                onPress={() => onChoose(drug, name)}
              />
            );
          })}
          {offersFreeText && (
            <ListRow
              title={t('form.drug.freeText', { name: query })}
              subtitle={t(drugs.length > 0 ? 'form.drug.freeTextHint' : 'form.drug.noResults')}
              icon={PencilLine}
              onPress={() => onChoose(namedDrug, query)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
