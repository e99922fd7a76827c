import {
  findProductUse,
  loadProductUses,
  suggestProducts,
} from '@/lib/faceMaps/productSuggestions';
import { buildDosedMark } from '@/tests/support/marks';
import { addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

function buildUses(...products) {
  return products.map((product) => ({ product, lotNumber: '', amountUnit: null }));
}

async function loadUsesOf(marks) {
  const workspace = await createWorkspace();
  await addFaceMap(workspace, { visitId: await addVisit(workspace), marks });
  return loadProductUses(workspace);
}

describe('loadProductUses', () => {
  test('lists each product once, the newest first', async () => {
    const uses = await loadUsesOf([
      { product: 'B' },
      { product: 'C' },
      {},
      { product: 'A' },
      { product: 'B' },
    ]);
    expect(uses.map((use) => use.product)).toEqual(['B', 'A', 'C']);
  });

  test("has the lot and unit of a product's last use", async () => {
    const uses = await loadUsesOf([
      buildDosedMark(),
      buildDosedMark({ lotNumber: 'BX-2042', amountUnit: 'ml' }),
    ]);
    expect(uses).toEqual([{ product: 'Toxin A', lotNumber: 'BX-2042', amountUnit: 'ml' }]);
  });

  test('is empty when no mark has a product', async () => {
    expect(await loadUsesOf([{}])).toEqual([]);
  });
});

describe('suggestProducts', () => {
  test('offers the three newest products for empty text', () => {
    expect(suggestProducts(buildUses('A', 'B', 'C', 'D'), '')).toEqual(buildUses('A', 'B', 'C'));
  });

  test('matches any part of a name, without diacritics', () => {
    expect(suggestProducts(buildUses('Toxin A', 'Sérum léger'), 'LEGE')).toEqual(
      buildUses('Sérum léger'),
    );
  });

  test('offers two spellings of one product once', () => {
    expect(suggestProducts(buildUses('Toxin A', 'toxin a'), '')).toEqual(buildUses('Toxin A'));
  });

  test('omits the name that is already typed', () => {
    expect(suggestProducts(buildUses('Filler', 'Filler Deep'), 'filler')).toEqual(
      buildUses('Filler Deep'),
    );
  });
});

test('findProductUse ignores letter case and surrounding spaces', () => {
  expect(findProductUse(buildUses('Filler Deep', 'Filler'), ' filler ')).toMatchObject({
    product: 'Filler',
  });
});
