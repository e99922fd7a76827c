import fc from 'fast-check';

import { buildSortKey } from '@/utils/sortKey';

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const UKRAINIAN = 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя';

function compareKeys(first: string, second: string, alphabetName): number {
  // SQLite's BINARY collation compares UTF-8 bytes.
  return Buffer.compare(
    Buffer.from(buildSortKey(first, alphabetName)),
    Buffer.from(buildSortKey(second, alphabetName)),
  );
}

function createNameArbitrary(letters: string) {
  const characters = [...letters, ...letters.toUpperCase()];
  const word = fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 3 });
  const separator = fc.constantFrom('', ' ', '-', '. ', ', ', ' (', ' 2');
  return fc.tuple(word, separator, word).map((parts) => parts.join(''));
}

describe('buildSortKey', () => {
  test.each([
    { locale: 'en', alphabetName: 'en', letters: `${LATIN}éñøłç` },
    { locale: 'de', alphabetName: 'en', letters: `${LATIN}äöüß` },
    { locale: 'pl', alphabetName: 'pl', letters: `${LATIN}ąćęłńóśźżäé` },
    { locale: 'uk', alphabetName: 'uk', letters: `${UKRAINIAN}${LATIN}ó` },
  ])('orders names as Intl.Collator does in $locale', ({ locale, alphabetName, letters }) => {
    const collator = new Intl.Collator(locale, { sensitivity: 'base' });
    const name = createNameArbitrary(letters);
    fc.assert(
      fc.property(fc.array(name, { minLength: 20, maxLength: 60 }), (names) => {
        const sortedNames = [...names].sort((a, b) => compareKeys(a, b, alphabetName));
        expect(sortedNames).toEqual([...names].sort(collator.compare));
      }),
      { seed: 20270112, numRuns: 200 },
    );
  });

  test('ignores an apostrophe, as a Ukrainian dictionary does', () => {
    expect(compareKeys('Мар’яна', 'Марта', 'uk')).toBe(1);
  });

  test('sorts another script after the known alphabets', () => {
    expect(compareKeys('Ελένη', 'Яна', 'en')).toBe(1);
  });

  test('gives composed and decomposed letters the same key', () => {
    expect(compareKeys('Żaneta'.normalize('NFD'), 'Żaneta', 'pl')).toBe(0);
  });
});
