import { createLocalizedText, type Language, type LocalizedText } from '../common';
import type { DrugCatalog, Ingredient } from './drugCatalog';
import { getSpellingKey } from './drugNames';
import type { Drug, DrugReference } from './schemas';

const MAX_NAME_WORD_COUNT = 5;

/** Words of a pack that name no ingredient: units, forms, salts, connectors and manufacturers. */
const STOP_WORDS = `mg mcg µg g ml ui iu tablet tablets tab tabs pill pills capsule capsules caps
  syrup drops sachet sachets oral juice tea extract comprimido comprimidos pastilla pastillas
  cápsula cápsulas jarabe gotas sobre sobres zumo jugo infusión extracto forte retard efg hcl
  hydrochloride mesilate mesylate acetato cálcico citrato clorhidrato hidrocloruro magnésico sódico
  and with of y con de accord cinfa kern pharma mylan normon ratiopharm sandoz stada teva viatris`;
const STOP_WORD_KEYS = new Set(getSpellingKey(STOP_WORDS).split(' '));

function getReferencedDrug(catalog: DrugCatalog, { drugId }: DrugReference): Drug | undefined {
  return drugId === null ? undefined : catalog.drugById.get(drugId);
}

function matchLongestName(
  catalog: DrugCatalog,
  words: string[],
): { ingredients: Ingredient[]; wordCount: number } | null {
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount--) {
    const ingredients = catalog.ingredientsByNameKey.get(words.slice(0, wordCount).join(' '));
    if (ingredients) {
      return { ingredients, wordCount };
    }
  }
  return null;
}

/** Words that match no name form one unknown ingredient, so a partial match is not "checked". */
function resolveFreeText(catalog: DrugCatalog, text: string): Ingredient[] {
  const words = getSpellingKey(text).split(' ');
  const ingredients: Ingredient[] = [];
  const unmatchedWords: string[] = [];
  while (words.length > 0) {
    const match = matchLongestName(catalog, words);
    const consumedWords = words.splice(0, match?.wordCount ?? 1);
    if (match) {
      ingredients.push(...match.ingredients);
    } else {
      unmatchedWords.push(...consumedWords);
    }
  }
  const unknownWords = unmatchedWords.filter(
    word => !STOP_WORD_KEYS.has(word) && !/^\d+$/.test(word),
  );
  if (unknownWords.length > 0 || ingredients.length === 0) {
    const unknownKey = unknownWords.join(' ');
    ingredients.push({ name: unknownKey, nameKeys: [unknownKey], classes: [], drug: null });
  }
  return ingredients;
}

/** Returns one ingredient or more: a combination also yields each of its components. */
export function resolveIngredients(catalog: DrugCatalog, reference: DrugReference): Ingredient[] {
  const drug = getReferencedDrug(catalog, reference);
  const findByName = (name: string): Ingredient[] =>
    catalog.ingredientsByNameKey.get(getSpellingKey(name)) ?? [];
  const ingredients = drug
    ? findByName(drug.activeIngredient)
    : resolveFreeText(catalog, reference.name);
  const components = ingredients.flatMap(({ name }) => name.split('/').flatMap(findByName));
  return [...new Set([...ingredients, ...components])];
}

/** Returns the table's entry for a medication. Free text must name exactly one drug. */
export function findDrug(catalog: DrugCatalog, reference: DrugReference): Drug | null {
  const drug = getReferencedDrug(catalog, reference);
  if (drug) {
    return drug;
  }
  const [ingredient, ...otherIngredients] = new Set(resolveFreeText(catalog, reference.name));
  return otherIngredients.length === 0 ? (ingredient?.drug ?? null) : null;
}

/** False when any part of the medication has no entry in the table. */
export function isDrugCheckable(catalog: DrugCatalog, reference: DrugReference): boolean {
  return (
    getReferencedDrug(catalog, reference) !== undefined ||
    resolveFreeText(catalog, reference.name).every(ingredient => ingredient.drug !== null)
  );
}

/** Free text keeps the patient's own wording, which is what they read on the pack. */
export function getLocalizedMedicationName(
  catalog: DrugCatalog,
  reference: DrugReference,
): LocalizedText {
  const drug = getReferencedDrug(catalog, reference);
  return drug?.name ?? createLocalizedText(() => reference.name);
}

export function getMedicationName(
  catalog: DrugCatalog,
  reference: DrugReference,
  language: Language,
): string {
  return getLocalizedMedicationName(catalog, reference)[language];
}

export function getMedicationNamesById(
  catalog: DrugCatalog,
  medications: readonly (DrugReference & { id: string })[],
): Map<string, LocalizedText> {
  return new Map(medications.map(item => [item.id, getLocalizedMedicationName(catalog, item)]));
}
