import { sessionStore } from '../session/sessionStore';

// A search holds a patient's name, and a shared computer's history outlasts a sign-out. The URL
// therefore holds an id, and the text stays here.
const searchTextsById = new Map<string, string>();

sessionStore.subscribe(() => {
  if (sessionStore.getState().status !== 'signedIn') {
    searchTextsById.clear();
  }
});

/** Returns the id that stands for `text` in the URL, or '' for an empty text. */
export function storeSearchText(text: string): string {
  if (text === '') {
    return '';
  }
  const id = crypto.randomUUID();
  searchTextsById.set(id, text);
  return id;
}

/** Returns '' for an id of an earlier session or page load. */
export function getSearchText(id: string): string {
  return searchTextsById.get(id) ?? '';
}
