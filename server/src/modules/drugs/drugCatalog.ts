import {
  createDrugCatalog,
  getLocalizedMedicationName,
  type DrugCatalog,
  type DrugReference,
  type LocalizedText,
} from '@senda/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/client';
import { listPublishedContent, type ContentScope } from '../content/publishedContent';
import type { PatientWrite } from '../sync/patientWrite';

/** Publishing increments the counter in the key, so an entry is never outdated. */
const catalogCache = new LRUCache<string, DrugCatalog>({ max: 32 });

export async function loadDrugCatalog(
  database: Database,
  scope: ContentScope,
): Promise<DrugCatalog> {
  const cacheKey = `${scope.centreId}:${scope.contentVersion}`;
  const catalog =
    catalogCache.get(cacheKey) ??
    createDrugCatalog(await listPublishedContent(database, scope, 'drug'));
  catalogCache.set(cacheKey, catalog);
  return catalog;
}

export async function loadDrugName(
  { transaction, patient }: PatientWrite,
  medication: DrugReference,
): Promise<LocalizedText> {
  return getLocalizedMedicationName(await loadDrugCatalog(transaction, patient), medication);
}
