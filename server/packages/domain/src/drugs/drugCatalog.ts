import { DRUG_CLASSES, listDrugClassMembers, type DrugClass } from './drugClasses';
import { getSpellingKey, splitNameList } from './drugNames';
import { INGREDIENT_ALIASES } from './ingredientAliases';
import type { Drug, DrugBody } from './schemas';

/** A substance that the interaction check recognises. */
export interface Ingredient {
  /** English nonproprietary name, in lower case. */
  name: string;
  /** Spelling keys of all its names: synonyms, salts, brands and translations. */
  nameKeys: string[];
  classes: DrugClass[];
  /** Null when only other drugs' interactions or a class list name it. */
  drug: Drug | null;
}

/** A centre's published drugs, indexed for search and for the interaction check. */
export interface DrugCatalog {
  drugs: Drug[];
  /** `drugs` without the withdrawn ones, which the interaction check still needs. */
  searchableDrugs: Drug[];
  drugById: Map<string, Drug>;
  ingredientsByNameKey: Map<string, Ingredient[]>;
}

export const EMPTY_DRUG_CATALOG: DrugCatalog = {
  drugs: [],
  searchableDrugs: [],
  drugById: new Map(),
  ingredientsByNameKey: new Map(),
};

export function listDrugNames(drug: DrugBody): string[] {
  return [drug.name.en, drug.name.es, drug.activeIngredient, ...drug.brands, ...drug.synonyms];
}

export function createDrugCatalog(
  contents: { key: string; body: DrugBody; isWithdrawn?: boolean }[],
): DrugCatalog {
  const drugs = contents.map(({ key, body }) => ({ ...body, id: key }));
  const ingredientsByNameKey = new Map<string, Ingredient[]>();

  function indexNames(ingredient: Ingredient, names: string[]): void {
    for (const nameKey of names.map(getSpellingKey)) {
      if (nameKey !== '' && !ingredient.nameKeys.includes(nameKey)) {
        ingredient.nameKeys.push(nameKey);
        const sameKeyIngredients = ingredientsByNameKey.get(nameKey) ?? [];
        ingredientsByNameKey.set(nameKey, [...sameKeyIngredients, ingredient]);
      }
    }
  }

  function findOrAddIngredients(name: string): Ingredient[] {
    const indexedIngredients = ingredientsByNameKey.get(getSpellingKey(name));
    if (indexedIngredients) {
      return indexedIngredients;
    }
    const ingredient = { name: name.toLowerCase(), nameKeys: [], classes: [], drug: null };
    indexNames(ingredient, [name]);
    return [ingredient];
  }

  for (const drug of drugs) {
    const name = drug.activeIngredient.toLowerCase();
    const classes = [...drug.additionalClasses];
    indexNames({ name, nameKeys: [], classes, drug }, listDrugNames(drug));
  }
  for (const [name, aliases] of Object.entries(INGREDIENT_ALIASES)) {
    for (const ingredient of findOrAddIngredients(name)) {
      indexNames(ingredient, splitNameList(aliases));
    }
  }
  for (const drugClass of DRUG_CLASSES) {
    for (const ingredient of listDrugClassMembers(drugClass).flatMap(findOrAddIngredients)) {
      ingredient.classes.push(drugClass);
    }
  }
  const namedIngredients = drugs.flatMap(drug => [
    ...drug.activeIngredient.split('/'),
    ...drug.interactingIngredients,
    ...drug.contraindications.map(({ ingredient }) => ingredient),
  ]);
  for (const name of new Set(namedIngredients)) {
    findOrAddIngredients(name);
  }

  return {
    drugs,
    searchableDrugs: drugs.filter((_drug, index) => !contents[index]?.isWithdrawn),
    drugById: new Map(drugs.map(drug => [drug.id, drug])),
    ingredientsByNameKey,
  };
}
