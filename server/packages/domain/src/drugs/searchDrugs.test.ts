import { expect, it } from 'vitest';
import { createCatalog, createDrugBody } from './test/factories';
import { searchDrugs } from './searchDrugs';

const CATALOG = createCatalog(
  createDrugBody('Esomeprazole', { brands: ['Nexium'] }),
  createDrugBody('Omeprazole'),
  createDrugBody('Phenytoin', { name: { en: 'Phenytoin', es: 'Fenitoína' } }),
  createDrugBody("St John's wort", { synonyms: ['hipérico'] }),
);

function searchIds(query: string, limit?: number): string[] {
  return searchDrugs(CATALOG, query, limit).map(({ id }) => id);
}

it.each([
  ['PHENY', 'phenytoin'],
  ['fenitoina', 'phenytoin'],
  ['nex', 'esomeprazole'],
  ['Nexium 20 mg', 'esomeprazole'],
  ['hiperico', 'st-johns-wort'],
  ['john’s', 'st-johns-wort'],
])('finds %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('ranks a name that starts with the query before one that contains it', () => {
  expect(searchIds('omepra')).toEqual(['omeprazole', 'esomeprazole']);
});

it('returns at most the limit', () => {
  expect(searchIds('omepra', 1)).toEqual(['omeprazole']);
});

it.each(['', '  ', '%', 'zzzz'])('finds nothing for "%s"', query => {
  expect(searchIds(query)).toEqual([]);
});
