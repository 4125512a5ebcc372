import { expect, it } from 'vitest';
import { getIngredientIdentity, parseIngredientNames } from './ingredientNames';

it.each([
  ['PONATINIB HYDROCHLORIDE', ['ponatinib']],
  ['METFORMIN ER 500 MG', ['metformin']],
  ['POTASSIUM CITRATE', ['potassium citrate']],
  ['TRAMADOL HYDROCHLORIDE AND ACETAMINOPHEN', ['tramadol', 'acetaminophen']],
  ['BUTALBITAL, ASPIRIN, AND CAFFEINE', ['butalbital', 'aspirin', 'caffeine']],
])('parses %s', (genericName, expectedNames) => {
  expect(parseIngredientNames(genericName)).toEqual(expectedNames);
});

it('identifies a combination whatever the order of its components', () => {
  expect(getIngredientIdentity('tipiracil/trifluridine')).toBe(
    getIngredientIdentity('Trifluridina/tipiracilo'),
  );
});
