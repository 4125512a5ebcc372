import { LANGUAGES, findMissingLanguages, type LocalizedText } from '../common';
import type { ContentIssue } from '../sync/definitions';
import { getSpellingKey } from './drugNames';
import { isSameStrength } from './presentations';
import type { DrugBody } from './schemas';

const REQUIRED_TEXTS = ['name', 'recommendations', 'precautions', 'interactionText'] as const;
const OPTIONAL_TEXTS = ['usualSchedule', 'intakeAdvice', 'lateDoseAdvice'] as const;

export function createEmptyDrugBody(): DrugBody {
  return {
    name: { en: '', es: '' },
    activeIngredient: '',
    synonyms: [],
    brands: [],
    category: 'other',
    presentations: [],
    leaflet: { en: '', es: '' },
    leafletFileIds: { en: null, es: null },
    recommendations: { en: '', es: '' },
    precautions: { en: '', es: '' },
    usualSchedule: { en: '', es: '' },
    intakeAdvice: { en: '', es: '' },
    lateDoseAdvice: { en: '', es: '' },
    interactionText: { en: '', es: '' },
    interactingIngredients: [],
    nonInteractingIngredients: [],
    interactingClasses: [],
    additionalClasses: [],
    contraindications: [],
    sourceLabel: null,
  };
}

function findTranslationIssues(text: LocalizedText, path: string): ContentIssue[] {
  return findMissingLanguages(text).length > 0 ? [{ code: 'missing_text', path }] : [];
}

function findTextIssues(body: DrugBody): ContentIssue[] {
  const startedOptionalTexts = OPTIONAL_TEXTS.filter(
    field => findMissingLanguages(body[field]).length < LANGUAGES.length,
  );
  const lacksLeaflet = findMissingLanguages(body.leaflet).some(
    language => body.leafletFileIds[language] === null,
  );
  return [
    ...[...REQUIRED_TEXTS, ...startedOptionalTexts].flatMap(field =>
      findTranslationIssues(body[field], field),
    ),
    ...(lacksLeaflet ? [{ code: 'missing_leaflet', path: 'leaflet' }] : []),
  ];
}

function findPresentationIssues({ presentations }: DrugBody): ContentIssue[] {
  return presentations.flatMap(({ strength, form }, index) => {
    const path = `presentations.${index}.strength`;
    if (strength.trim() === '') {
      return [{ code: 'missing_strength', path }];
    }
    const isDuplicate = presentations
      .slice(0, index)
      .some(previous => previous.form === form && isSameStrength(previous.strength, strength));
    return isDuplicate ? [{ code: 'duplicate_presentation', path }] : [];
  });
}

function findInteractionIssues(body: DrugBody): ContentIssue[] {
  const issues = body.contraindications.flatMap(({ ingredient, advice }, index) => [
    ...(ingredient.trim() === ''
      ? [{ code: 'missing_ingredient', path: `contraindications.${index}.ingredient` }]
      : []),
    ...findTranslationIssues(advice, `contraindications.${index}.advice`),
  ]);
  const interactingKeys = [
    ...body.interactingIngredients,
    ...body.contraindications.map(({ ingredient }) => ingredient),
  ].map(getSpellingKey);
  if (body.nonInteractingIngredients.some(name => interactingKeys.includes(getSpellingKey(name)))) {
    issues.push({ code: 'contradictory_interaction', path: 'nonInteractingIngredients' });
  }
  return issues;
}

/** Lists the reasons that a draft cannot be published. */
export function findDrugIssues(body: DrugBody): ContentIssue[] {
  return [
    ...(getSpellingKey(body.activeIngredient) === ''
      ? [{ code: 'missing_ingredient', path: 'activeIngredient' }]
      : []),
    ...findTextIssues(body),
    ...findPresentationIssues(body),
    ...findInteractionIssues(body),
  ];
}
