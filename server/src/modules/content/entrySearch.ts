import {
  normalizeSearchText,
  type ContentKind,
  type Language,
  type LocalizedText,
} from '@senda/domain';
import type { Database } from '../../database/client';

export interface EntrySearch {
  q: string;
  onlyDrafts: boolean;
  /** The language of the names that give the order. */
  language: Language;
}

interface EntryNames {
  key: string;
  name: LocalizedText | null;
  /** A drug's brands and synonyms. */
  aliases: string[] | null;
}

function createSearchText({ key, name, aliases }: EntryNames): string {
  return normalizeSearchText(
    [key.replace(/[-_]/g, ' '), name?.en, name?.es, ...(aliases ?? [])].join(' '),
  );
}

/** Lists the keys of the items that have `q` in any name, ordered by name. A draft's names take precedence. */
export async function findEntryKeys(
  database: Database,
  centreId: string,
  kind: ContentKind,
  { q, onlyDrafts, language }: EntrySearch,
): Promise<string[]> {
  const rows = await database.$queryRaw<EntryNames[]>`
    SELECT DISTINCT ON (key) key, coalesce(body -> 'name', body -> 'title') AS name,
      (body -> 'brands') || (body -> 'synonyms') AS aliases
    FROM (
      SELECT centre_id, kind, key, body, NULL::int AS version FROM content_drafts
      UNION ALL
      SELECT centre_id, kind, key, body, version FROM content_versions WHERE NOT ${onlyDrafts}
    ) items
    WHERE centre_id = ${centreId}::uuid AND kind = ${kind}
    ORDER BY key, version DESC NULLS FIRST`;
  const queryText = normalizeSearchText(q);
  const collator = new Intl.Collator(language);
  const getSortName = (row: EntryNames): string => row.name?.[language] || row.key;
  return rows
    .filter(row => createSearchText(row).includes(queryText))
    .sort((first, second) => collator.compare(getSortName(first), getSortName(second)))
    .map(row => row.key);
}
