/** Fetches pages until one is short, so that a chart never silently omits part of its period. */
export async function fetchAllPages<Item extends { id: string }>(
  limit: number,
  fetchPage: (page: { limit: number; offset: number }) => Promise<{ items: Item[] }>,
): Promise<Item[]> {
  // A record that arrives between two requests shifts the pages, which repeats an item.
  const itemsById = new Map<string, Item>();
  for (let offset = 0; ; offset += limit) {
    const { items } = await fetchPage({ limit, offset });
    items.forEach(item => itemsById.set(item.id, item));
    if (items.length < limit) {
      return [...itemsById.values()];
    }
  }
}
