import { expect, it } from 'vitest';
import { createDrugBody } from './test/factories';
import { findDrugIssues } from './drugDraft';
import type { DrugBody, DrugPresentation } from './schemas';

const FILE_ID = '5b0c1c0e-6f0b-4b55-9d53-0d6a0a4d7a11';
const TABLET: DrugPresentation = {
  strength: '2.5 mg',
  form: 'tablet',
  appearance: null,
  photoFileId: null,
};

it('accepts a drug without a late-dose rule', () => {
  expect(findDrugIssues(createDrugBody('Warfarin'))).toEqual([]);
});

it('accepts a PDF in place of the leaflet text of a language', () => {
  const body = createDrugBody('Warfarin', {
    leaflet: { en: 'Text', es: '' },
    leafletFileIds: { en: null, es: FILE_ID },
  });

  expect(findDrugIssues(body)).toEqual([]);
});

it.each<[string, string, Partial<DrugBody>]>([
  ['missing_ingredient', 'activeIngredient', { activeIngredient: '-' }],
  ['missing_text', 'precautions', { precautions: { en: '', es: '' } }],
  ['missing_text', 'lateDoseAdvice', { lateDoseAdvice: { en: 'Skip it.', es: '' } }],
  ['missing_leaflet', 'leaflet', { leaflet: { en: 'Text', es: '' } }],
  [
    'missing_strength',
    'presentations.0.strength',
    { presentations: [{ ...TABLET, strength: '' }] },
  ],
  [
    'duplicate_presentation',
    'presentations.1.strength',
    { presentations: [TABLET, { ...TABLET, strength: '2,5MG' }] },
  ],
  [
    'contradictory_interaction',
    'nonInteractingIngredients',
    { interactingIngredients: ['digoxin'], nonInteractingIngredients: ['Digoxina'] },
  ],
])('reports %s at %s', (code, path, overrides) => {
  expect(findDrugIssues(createDrugBody('Warfarin', overrides))).toEqual([{ code, path }]);
});
