import { createDrugCatalog, type ContentOf, type DrugCatalog } from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

let cachedResult: { contents: ContentOf<'drug'>[]; catalog: DrugCatalog } | null = null;

/** Every write reruns the queries, so the index is rebuilt only when the store's drugs change. */
export async function queryDrugCatalog(store: RecordStore): Promise<DrugCatalog> {
  const contents = await store.listContent('drug');
  if (
    cachedResult?.contents.length !== contents.length ||
    cachedResult.contents.some((content, index) => content !== contents[index])
  ) {
    cachedResult = { contents, catalog: createDrugCatalog(contents) };
  }
  return cachedResult.catalog;
}
