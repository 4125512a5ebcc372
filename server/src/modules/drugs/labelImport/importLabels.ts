import { createDrugId, listDrugNames, type DrugBody } from '@senda/domain';
import type { Database } from '../../../database/client';
import type { Services } from '../../../services';
import { listPublishedContent } from '../../content/publishedContent';
import { collectDrafts, type ImportReporter } from './collectDrafts';
import { getIngredientIdentity } from './ingredientNames';

const REPLACEMENT_CHARACTER = '\uFFFD';

export interface ImportOptions {
  centreId: string;
  paths: string[];
  isDryRun: boolean;
  reporter: ImportReporter;
}

/** Maps the key and every name of the centre's drugs to the reason for not importing it again. */
async function loadExistingDrugs(
  database: Database,
  centreId: string,
): Promise<Map<string, string>> {
  const { contentVersion } = await database.centre.findUniqueOrThrow({ where: { id: centreId } });
  const published = await listPublishedContent(database, { centreId, contentVersion }, 'drug');
  const drafts = await database.contentDraft.findMany({ where: { centreId, kind: 'drug' } });
  const listEntries = (key: string, body: DrugBody, reason: string): [string, string][] =>
    [key, ...listDrugNames(body).map(getIngredientIdentity)].map(identity => [
      identity,
      `${key} ${reason}`,
    ]);
  return new Map([
    ...drafts.flatMap(({ key, body }) => listEntries(key, body as DrugBody, 'already has a draft')),
    ...published.flatMap(({ key, body }) => listEntries(key, body, 'is already published')),
  ]);
}

/**
 * Creates a draft for each ingredient that the centre lacks, and returns their keys. It writes
 * once, after reading every file, and never overwrites a draft or a published drug.
 */
export async function importLabels(
  services: Services,
  { centreId, paths, isDryRun, reporter }: ImportOptions,
): Promise<string[]> {
  const candidates = await collectDrafts(paths, reporter);
  const skipReasons = await loadExistingDrugs(services.prisma, centreId);
  const drafts = candidates.flatMap(({ location, body }) => {
    const key = createDrugId(body.activeIngredient);
    const skipReason =
      skipReasons.get(key) ?? skipReasons.get(getIngredientIdentity(body.activeIngredient));
    if (skipReason !== undefined) {
      reporter.reportSkip(location, skipReason);
      return [];
    }
    // Not a reason to skip: some labels come from openFDA with this character.
    if (JSON.stringify(body).includes(REPLACEMENT_CHARACTER)) {
      reporter.reportWarning(
        location,
        `${key} has undecodable characters; check that the file is UTF-8`,
      );
    }
    return [{ centreId, kind: 'drug', key, body, updatedAt: services.clock.now() }];
  });
  if (!isDryRun) {
    await services.prisma.contentDraft.createMany({ data: drafts, skipDuplicates: true });
  }
  return drafts.map(({ key }) => key);
}
