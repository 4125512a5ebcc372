import { expect, it } from 'vitest';
import { findDrugPresentation } from './presentations';
import type { DrugPresentation } from './schemas';

const TABLET: DrugPresentation = {
  strength: '2.5 mg',
  form: 'tablet',
  appearance: null,
  photoFileId: null,
};
const DRUG = { presentations: [TABLET] };

it('matches a strength typed with a comma and no space', () => {
  expect(findDrugPresentation(DRUG, '2,5MG', 'tablet')).toBe(TABLET);
});

it('does not offer the picture of another strength', () => {
  expect(findDrugPresentation(DRUG, '25 mg', 'tablet')).toBeNull();
});

it('does not offer the picture of another form', () => {
  expect(findDrugPresentation(DRUG, '2.5 mg', 'capsule')).toBeNull();
});
