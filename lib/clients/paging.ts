/** More rows than a tablet shows at once. */
export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `rows` is the result of a statement with `limit PAGE_SIZE offset offset`. */
export function buildPage<Item>(rows: Item[], offset: number): Page<Item> {
  return { items: rows, nextOffset: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}
