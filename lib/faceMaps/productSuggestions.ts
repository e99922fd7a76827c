import { sql } from 'drizzle-orm';

import type { AmountUnit } from '@/constants/enums';
import type { Workspace } from '@/lib/workspace';
import { groupByKey } from '@/utils/arrays';
import { buildSearchKey, buildUniquenessKey } from '@/utils/text';

export interface ProductUse {
  product: string;
  /** Empty when the use has no lot. */
  lotNumber: string;
  amountUnit: AmountUnit | null;
}

const MAX_SUGGESTION_COUNT = 3;

/**
 * The last saved use of each product, newest first. The recursion steps through
 * `face_marks_product` from one distinct name to the next, so the cost follows the number of
 * products, where SELECT DISTINCT would read every mark.
 */
export async function loadProductUses({ database }: Workspace): Promise<ProductUse[]> {
  const rows = await database.orm.values<[string, string | null, AmountUnit | null]>(sql`
    with recursive products(name) as (
      select min(product) from face_marks where product is not null
      union all
      select (select min(product) from face_marks where product > name)
      from products where name is not null
    )
    select last_use.product, last_use.lot_number, last_use.amount_unit
    from products
    cross join face_marks as last_use
      on last_use.rowid = (select max(rowid) from face_marks where product = name)
    order by last_use.rowid desc
  `);
  return rows.map(([product, lotNumber, amountUnit]) => ({
    product,
    lotNumber: lotNumber ?? '',
    amountUnit,
  }));
}

/** The newest of `uses` that names exactly `product`, in any letter case. */
export function findProductUse(
  uses: readonly ProductUse[],
  product: string,
): ProductUse | undefined {
  const productKey = buildUniquenessKey(product);
  return uses.find((use) => buildUniquenessKey(use.product) === productKey);
}

/** The first use of each product whose name contains `typedText`, except the typed name itself. */
export function suggestProducts(uses: readonly ProductUse[], typedText: string): ProductUse[] {
  const usesByProduct = groupByKey(uses, (use) => buildUniquenessKey(use.product));
  usesByProduct.delete(buildUniquenessKey(typedText));
  const searchKey = buildSearchKey(typedText);
  return [...usesByProduct.values()]
    .flatMap((productUses) => productUses.slice(0, 1))
    .filter((use) => buildSearchKey(use.product).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
