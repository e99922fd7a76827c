export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  nextFloat: () => number;
  /** From 0 inclusive to `bound` exclusive. */
  nextInteger: (bound: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator: the same `seed` always gives the same data. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  function nextFloat(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }
  const nextInteger = (bound: number): number => Math.floor(nextFloat() * bound);
  return { nextFloat, nextInteger, pickItem: (items) => getItem(items, nextInteger(items.length)) };
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index=${index} is outside length=${items.length}`);
  return item;
}
