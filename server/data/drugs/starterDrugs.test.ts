import {
  createDrugCatalog,
  DRUG_CLASSES,
  drugBodySchema,
  findDrug,
  findDrugIssues,
  findInteractions,
  getSpellingKey,
  listDrugClassMembers,
  listDrugNames,
  searchDrugs,
} from '@senda/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSubject } from '../../packages/domain/src/drugs/test/factories';
import { STARTER_DRUGS } from '.';

const CATALOG = createDrugCatalog(STARTER_DRUGS);
const NAMES = CATALOG.drugs.flatMap(drug =>
  listDrugNames(drug).map(name => ({ id: drug.id, name })),
);

function getInteractionLevel(firstName: string, secondName: string): string | null {
  const others = [createSubject(secondName, { id: 'other' })];
  return (
    findInteractions(CATALOG, createSubject(firstName), others, '2027-03-01').interactions[0]
      ?.level ?? null
  );
}

describe('entries', () => {
  it('has 75 drugs with distinct keys', () => {
    expect([STARTER_DRUGS.length, CATALOG.drugById.size]).toEqual([75, 75]);
  });

  it('has only publishable bodies', () => {
    expect(STARTER_DRUGS.flatMap(({ body }) => findDrugIssues(drugBodySchema.parse(body)))).toEqual(
      [],
    );
  });

  it('resolves every name to its own drug', () => {
    expect(
      NAMES.filter(({ id, name }) => findDrug(CATALOG, { drugId: null, name })?.id !== id),
    ).toEqual([]);
  });

  it('finds every drug first by each of its names', () => {
    expect(NAMES.filter(({ id, name }) => searchDrugs(CATALOG, name)[0]?.id !== id)).toEqual([]);
  });

  it('gives no two ingredients the same spelling key', () => {
    const ingredients = new Set([
      ...DRUG_CLASSES.flatMap(listDrugClassMembers),
      ...CATALOG.drugs.flatMap(drug => [drug.activeIngredient, ...drug.interactingIngredients]),
    ]);

    expect(new Set([...ingredients].map(getSpellingKey)).size).toBe(ingredients.size);
  });

  it('states the same numbers in English and in Spanish', () => {
    const listNumbers = (text: string): string => (text.match(/\d+/g) ?? []).sort().join();
    const texts = CATALOG.drugs.flatMap(drug => [drug.leaflet, drug.precautions]);

    expect(texts.filter(({ en, es }) => listNumbers(en) !== listNumbers(es))).toEqual([]);
  });

  it('calls nothing safe', () => {
    expect(JSON.stringify(STARTER_DRUGS)).not.toMatch(/\b(safe|segur[oa]s?)\b/i);
  });

  it('gives no late-dose advice for letrozole, whose label has none', () => {
    expect(CATALOG.drugById.get('letrozole')?.lateDoseAdvice).toEqual({ en: '', es: '' });
  });

  it('requires 72 hours between a late ixazomib dose and the next', () => {
    expect(CATALOG.drugById.get('ixazomib')?.lateDoseAdvice.en).toContain('at least 72 hours away');
  });
});

describe('interactions', () => {
  it.each([
    ['Xeloda', 'Nervinex'],
    ['brivudina', '5-FU'],
  ])('rates %s with %s red', (firstName, secondName) => {
    expect(getInteractionLevel(firstName, secondName)).toBe('red');
  });

  it.each([
    ['Xeloda', 'Sintrom 4 mg'],
    ['capecitabina', 'Zyloric'],
    ['Ibrance', 'hipérico'],
    ['Tasigna', 'zumo de pomelo'],
    ['venetoclax', 'Paxlovid'],
    ['ibrutinib', 'Adiro 100'],
    ['metotrexato', 'Septrin Forte'],
    ['tamoxifeno', 'Prozac'],
    ['regorafenib', 'warfarin sodium'],
    ['olaparib', 'voriconazol'],
    ['gefitinib', 'Almax'],
  ])('rates %s with %s amber', (firstName, secondName) => {
    expect(getInteractionLevel(firstName, secondName)).toBe('amber');
  });

  it.each([
    ['dabrafenib', 'trametinib'],
    ['ribociclib', 'letrozole'],
    ['lapatinib', 'capecitabine'],
    ['ixazomib', 'lenalidomide'],
    ['ixazomib', 'dexamethasone'],
    ['olaparib', 'abiraterone'],
    ['capecitabine', 'ondansetron'],
    ['anastrozole', 'warfarin'],
    ['apixaban', 'clarithromycin'],
    ['methotrexate', 'ondansetron'],
  ])('does not warn about %s with %s', (firstName, secondName) => {
    expect(getInteractionLevel(firstName, secondName)).toBeNull();
  });

  it('gives a pair the same level whatever its order and the names used', () => {
    const nameArbitrary = fc.constantFrom(...NAMES);

    fc.assert(
      fc.property(nameArbitrary, nameArbitrary, (first, second) => {
        expect(getInteractionLevel(first.name, second.name.toUpperCase())).toBe(
          getInteractionLevel(second.id, first.id),
        );
      }),
      { seed: 20270112, numRuns: 1000 },
    );
  });
});
