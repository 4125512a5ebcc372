import { createTextSchema, MAX_SEARCH_LENGTH, normalizeSearchText } from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import { pageQuerySchema } from '../../http/route';

export const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH, 0).default('').meta({
  description: "Words of a patient's name or record number, in any order, case or accent.",
});

export const patientSearchQuerySchema = pageQuerySchema.extend({ q: searchTextSchema });

/** Starts with the name, so that the column also gives alphabetical order. */
export function createSearchText({
  name,
  recordNumber,
}: {
  name: string;
  recordNumber: string;
}): string {
  return normalizeSearchText(`${name} ${recordNumber}`);
}

/** Returns the words of `text`, escaped for a LIKE pattern. */
function listSearchTerms(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/[\\%_]/g, '\\$&')
    .split(/[ ,]/)
    .filter(Boolean);
}

export function createSearchFilter(text: string): Prisma.PatientWhereInput {
  return { AND: listSearchTerms(text).map(term => ({ searchText: { contains: term } })) };
}

/** Returns one SQL condition for each word of `text`, on the row of `patients` whose alias is `p`. */
export function listSearchConditions(text: string): Prisma.Sql[] {
  return listSearchTerms(text).map(term => Prisma.sql`p.search_text LIKE ${`%${term}%`}`);
}
