import { findDrug, findDrugPresentation, type DrugProduct } from '@senda/domain';
import type { ReactNode } from 'react';
import { DrugPicture } from './DrugPicture';
import { useDrugCatalog } from './useDrugCatalog';

interface DrugImageProps {
  medication: DrugProduct;
  size?: number;
}

export function DrugImage({ medication, size = 44 }: DrugImageProps): ReactNode {
  const { name, strength, form } = medication;
  const presentation = findDrugPresentation(findDrug(useDrugCatalog(), medication), strength, form);

  return (
    <DrugPicture
      name={name}
      presentation={presentation ?? { form, appearance: null, photoFileId: null }}
      size={size}
    />
  );
}
