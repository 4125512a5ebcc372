import { describe, expect, it, vi } from 'vitest';
import { fetchAllPages } from './fetchAllPages';

function createPage(...ids: string[]) {
  return { items: ids.map(id => ({ id })) };
}

describe('fetchAllPages', () => {
  it('requests the next offset until a page is short', async () => {
    const fetchPage = vi
      .fn()
      .mockResolvedValueOnce(createPage('a', 'b'))
      .mockResolvedValueOnce(createPage('c'));

    await fetchAllPages(2, fetchPage);

    expect(fetchPage.mock.calls).toEqual([[{ limit: 2, offset: 0 }], [{ limit: 2, offset: 2 }]]);
  });

  it('returns once an item that two pages hold', async () => {
    const fetchPage = vi
      .fn()
      .mockResolvedValueOnce(createPage('a', 'b'))
      .mockResolvedValueOnce(createPage('b'));

    expect(await fetchAllPages(2, fetchPage)).toEqual([{ id: 'a' }, { id: 'b' }]);
  });
});
