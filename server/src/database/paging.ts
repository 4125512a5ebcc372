import { z } from 'zod';

/** A page without a total, which would cost a scan of every matching row. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), hasMore: z.boolean() });
}

/** `rows` comes from a query for `limit + 1` rows; the extra row only proves that more exist. */
export function toPage<Item>(rows: Item[], limit: number): Page<Item> {
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}
