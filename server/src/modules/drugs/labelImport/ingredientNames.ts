import { getSpellingKey } from '@senda/domain';

const SALT_WORDS = new Set(
  `acetate anhydrous besylate bisulfate bitartrate calcium camsylate citrate dihydrate
  dihydrochloride dimaleate disodium ditosylate esylate fumarate hcl hemihydrate hyclate
  hydrobromide hydrochloride magnesium malate maleate mesylate monohydrate oxalate pamoate
  phosphate potassium s-malate sodium succinate sulfate tartrate tosylate trihydrate`.split(/\s+/),
);

/** Labellers often append these to `generic_name`. */
const PRODUCT_WORDS =
  /\b(capsules?|tablets?|injection|oral|solution|suspension|(delayed|extended)[ -]release|er|xr|usp)\b|\b[\d.]+ ?(mg|mcg)\b/g;

/** In `potassium citrate` or `dimethyl fumarate`, the salt is part of the name. */
const SALT_NAME_PREFIXES = new Set([
  'calcium',
  'ferric',
  'ferrous',
  'magnesium',
  'potassium',
  'sodium',
  'zinc',
  'dimethyl',
]);

function removeSaltWords(component: string): string {
  const [firstWord = '', ...otherWords] = component.trim().split(/\s+/);
  const retainedWords = SALT_NAME_PREFIXES.has(firstWord)
    ? otherWords
    : otherWords.filter(word => !SALT_WORDS.has(word));
  return [firstWord, ...retainedWords].join(' ');
}

/** `TRAMADOL HYDROCHLORIDE AND ACETAMINOPHEN` gives `tramadol` and `acetaminophen`. */
export function parseIngredientNames(genericName: string): string[] {
  const components = genericName
    .toLowerCase()
    .replace(PRODUCT_WORDS, '')
    .split(/[,;/]|\band\b/)
    .map(removeSaltWords)
    .filter(name => /[a-z]/.test(name));
  return [...new Set(components)];
}

/** Equal for two names of one drug, whatever the spelling and the order of its components. */
export function getIngredientIdentity(activeIngredient: string): string {
  return activeIngredient.split('/').map(getSpellingKey).sort().join('/');
}
