import type { AlertLevel } from '../alerts/schemas';
import { addDays, type LocalizedText } from '../common';
import type { DrugCatalog, Ingredient } from './drugCatalog';
import { explainInteraction, findContraindication } from './ingredientMatches';
import { getLocalizedMedicationName, isDrugCheckable, resolveIngredients } from './resolveDrug';
import type { Drug, DrugReference } from './schemas';

export interface InteractionSubject extends DrugReference {
  id: string;
  startDate: string;
  /** The last day of intake, which is the stop date of a stopped medication. */
  endDate: string | null;
}

export interface NamedMedication {
  medicationId: string;
  name: LocalizedText;
}

export interface Interaction extends NamedMedication {
  level: AlertLevel;
  /** For a red interaction, the centre's advice. */
  explanation: LocalizedText;
}

export interface InteractionCheck {
  /** Name of the medication that was checked. */
  name: LocalizedText;
  /** Red first. An empty list does not mean that the combination is safe. */
  interactions: Interaction[];
  /** Concurrent medications with the same active ingredient. */
  duplicates: NamedMedication[];
  /** False when the table has no entry for the medication; `interactions` may then be incomplete. */
  isChecked: boolean;
  /** Concurrent medications that the table has no entry for. */
  uncheckedMedications: NamedMedication[];
}

interface ResolvedMedication {
  subject: InteractionSubject;
  name: LocalizedText;
  ingredients: Ingredient[];
}

/** One drug's information, to be searched for one ingredient of the other medication. */
interface Comparison {
  drug: Drug;
  ingredient: Ingredient;
  medicationName: LocalizedText;
}

function resolveMedication(catalog: DrugCatalog, subject: InteractionSubject): ResolvedMedication {
  return {
    subject,
    name: getLocalizedMedicationName(catalog, subject),
    ingredients: resolveIngredients(catalog, subject),
  };
}

function toNamedMedication({ subject, name }: ResolvedMedication): NamedMedication {
  return { medicationId: subject.id, name };
}

/** True when the periods, each extended by `washoutDays`, share a day from `today` onwards. */
function areConcurrent(medications: ResolvedMedication[], today: string, washoutDays = 0): boolean {
  const lowerBounds = [today, ...medications.map(({ subject }) => subject.startDate)];
  return medications.every(
    ({ subject: { endDate } }) =>
      endDate === null || lowerBounds.every(date => date <= addDays(endDate, washoutDays)),
  );
}

function hasIngredient(medication: ResolvedMedication, { name }: Ingredient): boolean {
  return name !== '' && medication.ingredients.some(ingredient => ingredient.name === name);
}

function listComparisons(source: ResolvedMedication, target: ResolvedMedication): Comparison[] {
  return source.ingredients.flatMap(({ drug, name }) =>
    drug === null
      ? []
      : target.ingredients
          .filter(ingredient => ingredient.name !== name)
          .map(ingredient => ({ drug, ingredient, medicationName: target.name })),
  );
}

function findPairInteraction(
  medication: ResolvedMedication,
  other: ResolvedMedication,
  today: string,
): Interaction | null {
  const comparisons = [
    ...listComparisons(other, medication),
    ...listComparisons(medication, other),
  ];
  for (const { drug, ingredient } of comparisons) {
    const contraindication = findContraindication(drug, ingredient);
    if (
      contraindication &&
      areConcurrent([medication, other], today, contraindication.washoutDays)
    ) {
      return { ...toNamedMedication(other), level: 'red', explanation: contraindication.advice };
    }
  }
  if (!areConcurrent([medication, other], today)) {
    return null;
  }
  for (const { drug, ingredient, medicationName } of comparisons) {
    const explanation = explainInteraction(drug, ingredient, medicationName);
    if (explanation) {
      return { ...toNamedMedication(other), level: 'amber', explanation };
    }
  }
  return null;
}

/**
 * Checks `subject` against a patient's medications. `medications` may include `subject` and must
 * include the ended ones, because a contraindication outlasts the last dose.
 */
export function findInteractions(
  catalog: DrugCatalog,
  subject: InteractionSubject,
  medications: InteractionSubject[],
  today: string,
): InteractionCheck {
  const medication = resolveMedication(catalog, subject);
  const others = medications
    .filter(({ id }) => id !== subject.id)
    .map(other => resolveMedication(catalog, other));
  const concurrentOthers = others.filter(other => areConcurrent([medication, other], today));
  return {
    name: medication.name,
    interactions: others
      .flatMap(other => findPairInteraction(medication, other, today) ?? [])
      .sort((first, second) => Number(second.level === 'red') - Number(first.level === 'red')),
    duplicates: concurrentOthers
      .filter(other => other.ingredients.some(ingredient => hasIngredient(medication, ingredient)))
      .map(toNamedMedication),
    isChecked: isDrugCheckable(catalog, subject),
    uncheckedMedications: concurrentOthers
      .filter(other => !isDrugCheckable(catalog, other.subject))
      .map(toNamedMedication),
  };
}
