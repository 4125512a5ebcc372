import { listDrugNames, type DrugCatalog } from './drugCatalog';
import { containsWholeWords, getSpellingKey, normalizeDrugName } from './drugNames';
import type { Drug } from './schemas';

const DEFAULT_RESULT_LIMIT = 20;
const MIN_PARTIAL_QUERY_LENGTH = 4;

interface SearchTerm {
  text: string;
  key: string;
}

const searchTermsByDrug = new WeakMap<Drug, SearchTerm[]>();

function createSearchTerm(text: string): SearchTerm {
  return { text: normalizeDrugName(text), key: getSpellingKey(text) };
}

/** Cached, because the phone searches on every keystroke. */
function getSearchTerms(drug: Drug): SearchTerm[] {
  const terms = searchTermsByDrug.get(drug) ?? listDrugNames(drug).map(createSearchTerm);
  searchTermsByDrug.set(drug, terms);
  return terms;
}

/** A lower rank is a better match; Infinity is none. */
function rankName(name: SearchTerm, query: SearchTerm): number {
  const allowsPartialMatch = query.text.length >= MIN_PARTIAL_QUERY_LENGTH;
  const rank = [
    name.key === query.key,
    name.text.startsWith(query.text),
    name.text.includes(` ${query.text}`),
    containsWholeWords(query.key, name.key),
    allowsPartialMatch && name.key.startsWith(query.key),
    allowsPartialMatch && name.text.includes(query.text),
  ].indexOf(true);
  return rank === -1 ? Infinity : rank;
}

/** Matches ingredient, brand and Spanish names, ignoring case and accents; best match first. */
export function searchDrugs(
  catalog: DrugCatalog,
  queryText: string,
  limit = DEFAULT_RESULT_LIMIT,
): Drug[] {
  const query = createSearchTerm(queryText);
  if (query.text === '') {
    return [];
  }
  return catalog.searchableDrugs
    .map(drug => ({
      drug,
      rank: Math.min(...getSearchTerms(drug).map(name => rankName(name, query))),
    }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank || (first.drug.id < second.drug.id ? -1 : 1))
    .slice(0, limit)
    .map(({ drug }) => drug);
}
