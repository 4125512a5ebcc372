import { describe, expect, it } from 'vitest';
import { createDrugId, getSpellingKey } from './drugNames';

describe('getSpellingKey', () => {
  it.each([
    ['cyclosporine', 'Ciclosporina'],
    ['erythromycin', 'ERITROMICINA'],
    ['phenytoin', 'fenitoína'],
    ['ciprofloxacin', 'ciprofloxacino'],
    ['spironolactone', 'espironolactona'],
    ['hydrochlorothiazide', 'hidroclorotiazida'],
    ["st john's wort", 'St. John’s  Wort'],
  ])('gives %s and %s the same key', (firstName, secondName) => {
    expect(getSpellingKey(firstName)).toBe(getSpellingKey(secondName));
  });

  it.each([
    ['omeprazole', 'esomeprazole'],
    ['citalopram', 'escitalopram'],
    ['prednisone', 'prednisolone'],
    ['quinine', 'quinidine'],
    ['vitamin C', 'vitamin K'],
  ])('keeps %s and %s apart', (firstName, secondName) => {
    expect(getSpellingKey(firstName)).not.toBe(getSpellingKey(secondName));
  });
});

describe('createDrugId', () => {
  it.each([
    ['Trifluridine/tipiracil', 'trifluridine-tipiracil'],
    ["St John's wort", 'st-johns-wort'],
  ])('converts %s to %s', (activeIngredient, expectedId) => {
    expect(createDrugId(activeIngredient)).toBe(expectedId);
  });
});
