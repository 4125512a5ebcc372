import { describe, expect, it } from 'vitest';
import { createCatalog, createDrugBody } from './test/factories';
import { findDrug, getMedicationName, resolveIngredients } from './resolveDrug';

const CATALOG = createCatalog(
  createDrugBody('Capecitabine', {
    name: { en: 'Capecitabine', es: 'Capecitabina' },
    brands: ['Xeloda'],
  }),
  createDrugBody('Paracetamol'),
  createDrugBody('Tramadol'),
);

describe('findDrug', () => {
  it.each(['Xeloda 500', 'capecitabina (Xeloda)'])('resolves %s', name => {
    expect(findDrug(CATALOG, { drugId: null, name })?.id).toBe('capecitabine');
  });

  it.each(['Tramadol/paracetamol', 'Paracetamol with codeine', 'Capecit'])(
    'does not resolve %s to one drug',
    name => {
      expect(findDrug(CATALOG, { drugId: null, name })).toBeNull();
    },
  );
});

describe('resolveIngredients', () => {
  it('lists each component of free text', () => {
    const reference = { drugId: null, name: 'Tramadol/Paracetamol 37,5 mg/325 mg' };

    const ingredients = resolveIngredients(CATALOG, reference);

    expect(ingredients.map(({ name }) => name)).toEqual(['tramadol', 'paracetamol']);
  });
});

describe('getMedicationName', () => {
  it('translates a drug of the table', () => {
    expect(getMedicationName(CATALOG, { drugId: 'capecitabine', name: 'Capecitabine' }, 'es')).toBe(
      'Capecitabina',
    );
  });

  it('keeps free text as it was typed', () => {
    expect(getMedicationName(CATALOG, { drugId: null, name: 'Xeloda' }, 'es')).toBe('Xeloda');
  });
});
