import { calculateProductTotals } from '@/lib/faceMaps/productTotals';
import { buildDosedMark, buildMark } from '@/tests/support/marks';

function calculateTotals(marks) {
  return calculateProductTotals({ before: [], after: marks });
}

test('amounts of one product and lot are summed over both maps', () => {
  const totals = calculateProductTotals({
    before: [buildDosedMark()],
    after: [buildDosedMark({ amountThousandths: 2500 })],
  });
  expect(totals).toMatchObject([
    {
      product: 'Toxin A',
      lotNumber: 'BX-2041',
      markCount: 2,
      amounts: [{ unit: 'units', thousandths: 6500 }],
    },
  ]);
});

test('each lot has its own total', () => {
  const totals = calculateTotals([buildDosedMark(), buildDosedMark({ lotNumber: 'BX-2042' })]);
  expect(totals.map((total) => total.lotNumber)).toEqual(['BX-2041', 'BX-2042']);
});

test('spellings that differ in letter case or punctuation share a total', () => {
  const totals = calculateTotals([
    buildDosedMark(),
    buildDosedMark({ product: 'toxin a', lotNumber: 'bx 2041' }),
  ]);
  expect(totals).toMatchObject([{ product: 'Toxin A', markCount: 2 }]);
});

test('units and millilitres are not added together', () => {
  const [total] = calculateTotals([
    buildDosedMark(),
    buildDosedMark({ amountThousandths: 500, amountUnit: 'ml' }),
  ]);
  expect(total.amounts).toEqual([
    { unit: 'units', thousandths: 4000 },
    { unit: 'ml', thousandths: 500 },
  ]);
});

test('a product without an amount is listed', () => {
  expect(calculateTotals([buildMark({ product: 'Serum' })])).toMatchObject([
    { product: 'Serum', amounts: [] },
  ]);
});

test('an amount without a product is counted', () => {
  const totals = calculateTotals([buildDosedMark({ product: null, lotNumber: null })]);
  expect(totals).toMatchObject([{ product: null, amounts: [{ thousandths: 4000 }] }]);
});

test('marks without a dose have no total', () => {
  expect(calculateTotals([buildMark({ note: 'Dry patch' })])).toEqual([]);
});
