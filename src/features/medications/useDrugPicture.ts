import {
  findDrug,
  findDrugPresentation,
  getDrugIllustration,
  type DrugIllustration,
  type DrugProduct,
} from '@senda/domain';
import { useCentreFileUri } from '../attachments/useCentreFileUri';
import { useDrugCatalog } from './useDrugCatalog';

interface DrugPicture {
  /** Null while the centre's photograph is not on the phone, and when there is none. */
  photoUri: string | null;
  illustration: DrugIllustration | null;
}

export function useDrugPicture(medication: DrugProduct): DrugPicture {
  const drug = findDrug(useDrugCatalog(), medication);
  const presentation = findDrugPresentation(drug, medication.strength, medication.form);
  return {
    photoUri: useCentreFileUri(presentation?.photoFileId ?? null),
    illustration: getDrugIllustration(medication.form, presentation?.appearance ?? null),
  };
}
