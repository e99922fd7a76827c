import * as v from 'valibot';

import { LANGUAGES } from '@/constants/enums';
import { createFakeDevice } from '@/dev/standIns/fakeDevice';
import { createFormats } from '@/lib/formats';
import { createProcedureSchema, toProcedureInput } from '@/lib/procedures/procedureSchema';

const VALID_INPUT = { name: 'Peel', durationMin: '45', priceMinor: '49,90', repeatDays: '21' };

function parseInput(overrides, reservedNameKeys = []) {
  return v.safeParse(createProcedureSchema(reservedNameKeys), { ...VALID_INPUT, ...overrides });
}

test('converts the typed text to stored values', () => {
  expect(parseInput({ name: '  Acid   peel ' }).output).toEqual({
    name: 'Acid peel',
    durationMin: 45,
    priceMinor: 4990,
    repeatDays: 21,
  });
});

test('stores an empty repeat interval as null', () => {
  expect(parseInput({ repeatDays: ' ' }).output.repeatDays).toBeNull();
});

test.each(['0', '-7', '1.5', '1000', 'monthly'])(
  'rejects the repeat interval "%s"',
  (repeatDays) => {
    expect(parseInput({ repeatDays }).issues).toMatchObject([
      { message: 'procedures.repeatInvalid' },
    ]);
  },
);

test('rejects a name whose key is reserved', () => {
  expect(parseInput({ name: ' Пілінг ' }, ['пілінг']).issues).toMatchObject([
    { message: 'procedures.nameTaken' },
  ]);
});

test.each(LANGUAGES)('an unedited form in %s yields the stored values', (language) => {
  const values = { name: 'Peel', durationMin: 600, priceMinor: 1_234_567_89, repeatDays: 999 };
  const formats = createFormats({ language, currency: 'EUR' }, createFakeDevice().getLocale());

  expect(parseInput(toProcedureInput(values, formats)).output).toEqual(values);
});
