import { normalizeSearchText } from '../common';
import type { DrugBody, DrugForm, DrugPresentation } from './schemas';

function normalizeStrength(strength: string): string {
  return normalizeSearchText(strength)
    .replace(/ /g, '')
    .replace(/,/g, '.')
    .replace(/[µμ]g/g, 'mcg');
}

/** Ignores letter case, spacing and the decimal separator: `2,5MG` equals `2.5 mg`. */
export function isSameStrength(firstStrength: string, secondStrength: string): boolean {
  return normalizeStrength(firstStrength) === normalizeStrength(secondStrength);
}

/**
 * Returns null unless both `strength` and `form` match: the picture of another strength could
 * make the patient take the wrong tablet.
 */
export function findDrugPresentation(
  drug: Pick<DrugBody, 'presentations'> | null,
  strength: string | null,
  form: DrugForm,
): DrugPresentation | null {
  const presentation = drug?.presentations.find(
    candidate => candidate.form === form && isSameStrength(candidate.strength, strength ?? ''),
  );
  return presentation ?? null;
}
