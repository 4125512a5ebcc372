import type { DrugBody } from '@senda/domain';

export const EDITOR_SECTIONS = ['identity', 'presentations', 'texts', 'interactions'] as const;
export type EditorSection = (typeof EDITOR_SECTIONS)[number];

export const ISSUE_CODES = [
  'missing_text',
  'missing_leaflet',
  'missing_ingredient',
  'missing_strength',
  'duplicate_presentation',
  'contradictory_interaction',
] as const;

const SECTION_BY_FIELD: Record<keyof DrugBody, EditorSection> = {
  name: 'identity',
  activeIngredient: 'identity',
  synonyms: 'identity',
  brands: 'identity',
  category: 'identity',
  presentations: 'presentations',
  leaflet: 'texts',
  leafletFileIds: 'texts',
  recommendations: 'texts',
  precautions: 'texts',
  usualSchedule: 'texts',
  intakeAdvice: 'texts',
  lateDoseAdvice: 'texts',
  interactionText: 'interactions',
  interactingIngredients: 'interactions',
  nonInteractingIngredients: 'interactions',
  interactingClasses: 'interactions',
  additionalClasses: 'interactions',
  contraindications: 'interactions',
  sourceLabel: 'interactions',
};

/** `path` is a dotted path into a `DrugBody`. */
export function getFieldName(path: string): keyof DrugBody {
  return path.split('.')[0] as keyof DrugBody;
}

export function getFieldSection(path: string): EditorSection {
  return SECTION_BY_FIELD[getFieldName(path)];
}
