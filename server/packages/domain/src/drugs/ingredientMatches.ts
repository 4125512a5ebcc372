import { createLocalizedText, type LocalizedText } from '../common';
import type { Ingredient } from './drugCatalog';
import { getDrugClassLabel } from './drugClasses';
import { containsWholeWords, getSpellingKey } from './drugNames';
import type { Drug, DrugContraindication } from './schemas';

/** Shorter free text, such as `B` or `gel`, would match ordinary words of an interaction text. */
const MIN_COMPARED_NAME_LENGTH = 4;

const textKeyByDrug = new WeakMap<Drug, string>();

function isNameOf(name: string, ingredient: Ingredient): boolean {
  return ingredient.nameKeys.includes(getSpellingKey(name));
}

function getInteractionTextKey(drug: Drug): string {
  const textKey =
    textKeyByDrug.get(drug) ??
    getSpellingKey(
      [
        drug.interactionText.en,
        drug.interactionText.es,
        drug.sourceLabel?.interactionText ?? '',
        ...drug.interactingIngredients,
      ].join(' '),
    );
  textKeyByDrug.set(drug, textKey);
  return textKey;
}

function isNamedInInteractionText(drug: Drug, ingredient: Ingredient): boolean {
  const textKey = getInteractionTextKey(drug);
  return ingredient.nameKeys.some(
    nameKey => nameKey.length >= MIN_COMPARED_NAME_LENGTH && containsWholeWords(textKey, nameKey),
  );
}

export function findContraindication(
  drug: Drug,
  ingredient: Ingredient,
): DrugContraindication | undefined {
  return drug.contraindications.find(entry => isNameOf(entry.ingredient, ingredient));
}

/**
 * Returns why the information of `drug` warns about `ingredient`, or null when it does not.
 * The check is one-directional: a study without effect in one label does not override a warning in
 * the other drug's label.
 */
export function explainInteraction(
  drug: Drug,
  ingredient: Ingredient,
  medicationName: LocalizedText,
): LocalizedText | null {
  if (drug.nonInteractingIngredients.some(name => isNameOf(name, ingredient))) {
    return null;
  }
  const matchedClass = drug.interactingClasses.find(drugClass =>
    ingredient.classes.includes(drugClass),
  );
  if (matchedClass) {
    const label = getDrugClassLabel(matchedClass);
    return {
      en: `${drug.name.en} can interact with ${label.en}. ${medicationName.en} is in that group.`,
      es: `${drug.name.es} puede interaccionar con ${label.es}. ${medicationName.es} es de ese grupo.`,
    };
  }
  if (isNamedInInteractionText(drug, ingredient)) {
    const predicate = {
      en: 'is mentioned in the interactions of',
      es: 'se menciona en las interacciones de',
    };
    return createLocalizedText(
      language => `${medicationName[language]} ${predicate[language]} ${drug.name[language]}.`,
    );
  }
  return null;
}
