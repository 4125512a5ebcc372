import type { DrugBody } from '../drugs';
import type { TriageDrug } from './evaluation';

/** Selects the drugs with `drugIds` from the centre's published drug content. */
export function listTriageDrugs(
  drugContents: readonly { key: string; body: Pick<DrugBody, 'name' | 'category'> }[],
  drugIds: readonly string[],
): TriageDrug[] {
  return drugContents
    .filter(({ key }) => drugIds.includes(key))
    .map(({ key, body }) => ({
      drugId: key,
      name: body.name,
      isAnticancer: body.category === 'anticancer',
    }));
}
