import { findInteractions, type DrugCatalog, type InteractionSubject } from '@senda/domain';
import { z } from 'zod';

/** Any date serves: both drugs of a pair start on it and have no end. */
const CHECK_DATE = '2000-01-01';

const pairFileSchema = z.object({
  pairs: z
    .array(z.object({ ingredientA: z.string(), ingredientB: z.string(), expected: z.boolean() }))
    .min(1),
});

export type LabelledPair = z.infer<typeof pairFileSchema>['pairs'][number];

export interface PairResult extends LabelledPair {
  actual: boolean;
  /** False when the table has no entry for one of the two. */
  isChecked: boolean;
}

export function parsePairFile(text: string): LabelledPair[] {
  const result = pairFileSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data.pairs;
}

function createSubject(id: string, name: string): InteractionSubject {
  return { id, drugId: null, name, startDate: CHECK_DATE, endDate: null };
}

/** Runs each pair as a patient who types both names would. */
export function checkPairs(catalog: DrugCatalog, pairs: LabelledPair[]): PairResult[] {
  return pairs.map(pair => {
    const subject = createSubject('A', pair.ingredientA);
    const check = findInteractions(
      catalog,
      subject,
      [createSubject('B', pair.ingredientB)],
      CHECK_DATE,
    );
    return {
      ...pair,
      actual: check.interactions.length > 0,
      isChecked: check.isChecked && check.uncheckedMedications.length === 0,
    };
  });
}

export function formatPairReport(results: PairResult[]): string {
  const interacting = results.filter(result => result.expected);
  const nonInteracting = results.filter(result => !result.expected);
  const mismatches = results.filter(result => result.actual !== result.expected);
  const countWarnings = (group: PairResult[]): string =>
    `${group.filter(result => result.actual).length} of ${group.length}`;
  return [
    ...mismatches.map(
      ({ ingredientA, ingredientB, expected }) =>
        `${expected ? 'Missed' : 'False warning'}: ${ingredientA} + ${ingredientB}`,
    ),
    `Pairs: ${results.length}`,
    `Interactions found: ${countWarnings(interacting)}`,
    `False warnings: ${countWarnings(nonInteracting)}`,
    `Pairs with a name outside the table: ${results.filter(result => !result.isChecked).length}`,
    `Mismatches: ${mismatches.length}`,
  ].join('\n');
}
