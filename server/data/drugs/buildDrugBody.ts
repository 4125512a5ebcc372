import {
  createEmptyDrugBody,
  createLocalizedText,
  getDrugClassLabel,
  splitNameList,
  type DrugBody,
  type LocalizedText,
} from '@senda/domain';
import type { DrugEntry } from './drugEntry';
import { FOOD_RULES, GENERAL_ADVICE, LATE_DOSE_RULES, USUAL_SCHEDULES } from './texts/dosing';
import { GENERAL_PRECAUTIONS } from './texts/generalPrecautions';
import { CLASS_DESCRIPTIONS, INTERACTION_TEXTS } from './texts/interactions';
import { WARNING_SIGNS } from './texts/warningSigns';

const PRECAUTIONS = { ...WARNING_SIGNS, ...GENERAL_PRECAUTIONS };
const NO_TEXT: LocalizedText = { en: '', es: '' };

function joinTexts(texts: LocalizedText[], separator = '\n\n'): LocalizedText {
  return createLocalizedText(language =>
    texts
      .map(text => text[language])
      .filter(text => text !== '')
      .join(separator),
  );
}

function describeList(prefix: LocalizedText, items: LocalizedText[]): LocalizedText {
  const list = joinTexts(items, ', ');
  return items.length === 0
    ? NO_TEXT
    : createLocalizedText(language => `${prefix[language]} ${list[language]}.`);
}

function buildInteractionText(entry: DrugEntry, allEntries: DrugEntry[]): LocalizedText {
  const classes = entry.interactingClasses ?? [];
  const ingredients = splitNameList(entry.interactingIngredients ?? '');
  const descriptions = CLASS_DESCRIPTIONS.filter(description =>
    description.classes.some(drugClass => classes.includes(drugClass)),
  );
  const otherClasses = classes.filter(
    drugClass => !descriptions.some(description => description.classes.includes(drugClass)),
  );
  const examples = allEntries
    .map(({ name }) => name)
    .filter(name => ingredients.includes(name.en.toLowerCase()))
    .sort((first, second) => first.en.localeCompare(second.en));
  return joinTexts([
    classes.length + ingredients.length === 0 ? INTERACTION_TEXTS.noneListed : NO_TEXT,
    ...descriptions.map(({ text }) => text),
    describeList(INTERACTION_TEXTS.groupsPrefix, otherClasses.map(getDrugClassLabel)),
    describeList(INTERACTION_TEXTS.examplesPrefix, examples),
    INTERACTION_TEXTS.tellPharmacist,
  ]);
}

function listRecommendations(entry: DrugEntry): LocalizedText[] {
  if (entry.category === 'food_or_herb') {
    return [GENERAL_ADVICE.askBeforeUse];
  }
  return [
    entry.forbidsRepeatAfterVomiting ? GENERAL_ADVICE.doNotRepeatAfterVomiting : NO_TEXT,
    GENERAL_ADVICE.doNotChangeAlone,
    GENERAL_ADVICE.storeSafely,
  ];
}

/** Writes a drug's texts from its facts. `allEntries` supplies the Spanish names of examples. */
export function buildDrugBody(entry: DrugEntry, allEntries: DrugEntry[]): DrugBody {
  const usualSchedule = entry.usualSchedule ? USUAL_SCHEDULES[entry.usualSchedule] : NO_TEXT;
  const intakeAdvice = entry.foodRule ? FOOD_RULES[entry.foodRule] : NO_TEXT;
  const lateDoseAdvice = entry.lateDoseRule ? LATE_DOSE_RULES[entry.lateDoseRule] : NO_TEXT;
  const leafletParagraphs =
    entry.category === 'food_or_herb'
      ? [entry.purpose]
      : [
          entry.purpose,
          joinTexts([usualSchedule, GENERAL_ADVICE.followPrescription], ' '),
          joinTexts([intakeAdvice, lateDoseAdvice], ' '),
          GENERAL_ADVICE.readPackLeaflet,
        ];
  return {
    ...createEmptyDrugBody(),
    name: entry.name,
    activeIngredient: entry.name.en.toLowerCase(),
    synonyms: entry.synonyms ?? [],
    brands: entry.brands ?? [],
    category: entry.category,
    presentations: entry.presentations,
    leaflet: joinTexts(leafletParagraphs),
    recommendations: joinTexts(listRecommendations(entry)),
    precautions: joinTexts(entry.precautions.map(key => PRECAUTIONS[key])),
    usualSchedule,
    intakeAdvice,
    lateDoseAdvice,
    interactionText: buildInteractionText(entry, allEntries),
    interactingIngredients: splitNameList(entry.interactingIngredients ?? ''),
    nonInteractingIngredients: splitNameList(entry.nonInteractingIngredients ?? ''),
    interactingClasses: entry.interactingClasses ?? [],
    contraindications: entry.contraindications ?? [],
    sourceLabel: entry.label ? { ...entry.label, interactionText: '' } : null,
  };
}
