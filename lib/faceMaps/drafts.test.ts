import fc from 'fast-check';

import { createDrafts, findInvalidMark, getMarkErrors, parseDrafts } from '@/lib/faceMaps/drafts';
import { buildDosedMark, buildMark } from '@/tests/support/marks';

function buildDraft(fields = {}) {
  return { ...createDrafts({ before: [buildMark()], after: [] }, String).before[0], ...fields };
}

function parseDraft(fields) {
  return parseDrafts({ before: [buildDraft(fields)], after: [] }).before[0];
}

test.each([
  ['0,5', 500],
  ['0.5', 500],
  [',5', 500],
  [' 4 ', 4000],
  ['4.', 4000],
  ['0.001', 1],
  ['1.005', 1005],
  ['999,999', 999_999],
])('the amount "%s" is stored as %i thousandths', (amount, expectedThousandths) => {
  expect(parseDraft({ amount }).amountThousandths).toBe(expectedThousandths);
});

test.each(['0', '0,0', '.', '-1', '1e3', '1000', '0.0005', '1,2,3', '1 5', 'two'])(
  'the amount "%s" is invalid',
  (amount) => {
    expect(getMarkErrors(buildDraft({ amount }))).toEqual({ amount: 'faceMaps.amountInvalid' });
  },
);

test('a mark without an amount stores no unit', () => {
  expect(parseDraft({ amount: '', amountUnit: 'ml' })).toMatchObject({
    amountThousandths: null,
    amountUnit: null,
  });
});

test('blank texts are stored as null', () => {
  expect(parseDraft({ note: ' ', product: '\u00A0', lotNumber: '' })).toEqual(buildMark());
});

test('a product name of 121 characters is invalid', () => {
  expect(getMarkErrors(buildDraft({ product: 'a'.repeat(121) }))).toEqual({
    product: 'validation.nameTooLong',
  });
});

test.each(['en-GB', 'uk', 'pl', 'de'])(
  'a stored mark is unchanged by opening and saving in %s',
  (localeTag) => {
    const { format } = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 3 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999 }), (amountThousandths) => {
        const maps = { before: [buildMark()], after: [buildDosedMark({ amountThousandths })] };
        expect(parseDrafts(createDrafts(maps, format))).toEqual(maps);
      }),
      { seed: 3 },
    );
  },
);

test('findInvalidMark searches the After map too', () => {
  const mark = buildDraft({ amount: 'two' });
  expect(findInvalidMark({ before: [buildDraft()], after: [mark] })).toEqual({
    phase: 'after',
    mark,
  });
});
