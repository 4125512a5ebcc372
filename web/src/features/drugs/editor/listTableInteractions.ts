import {
  createDrugCatalog,
  findInteractions,
  type Drug,
  type Interaction,
  type InteractionSubject,
} from '@senda/domain';

/** Lists the published drugs that would warn against `draft` once it is published. */
export function listTableInteractions(
  publishedDrugs: Drug[],
  draft: Drug,
  today: string,
): Interaction[] {
  const drugs = [...publishedDrugs.filter(({ id }) => id !== draft.id), draft];
  const catalog = createDrugCatalog(drugs.map(drug => ({ key: drug.id, body: drug })));
  const toSubject = ({ id, name }: Drug): InteractionSubject => ({
    id,
    drugId: id,
    name: name.en,
    startDate: today,
    endDate: null,
  });
  return findInteractions(catalog, toSubject(draft), drugs.map(toSubject), today).interactions;
}
