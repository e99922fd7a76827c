import {
  buildSearchKey,
  buildUniquenessKey,
  cleanLine,
  cleanPhone,
  cleanText,
  extractDigits,
  getInitials,
} from '@/utils/text';

describe('cleanText', () => {
  test('keeps line breaks, as LF', () => {
    expect(cleanText(' one\r\ntwo\rthree\n')).toBe('one\ntwo\nthree');
  });

  test('removes invisible characters', () => {
    expect(cleanText('\uFEFFLi\u00ADdo\u200Bcaine\u0000')).toBe('Lidocaine');
  });

  test('composes letters with their diacritics', () => {
    expect(cleanText('Jo\u0308rg')).toBe('J\u00F6rg');
  });
});

test('cleanLine reduces each whitespace run to one space', () => {
  expect(cleanLine(' Anna \u00A0\tMaria\nNowak ')).toBe('Anna Maria Nowak');
});

test('cleanPhone replaces typographic dashes', () => {
  expect(cleanPhone('600\u2011111\u2013222')).toBe('600-111-222');
});

test('extractDigits drops everything but digits', () => {
  expect(extractDigits('+48 (22) 555-01')).toBe('482255501');
});

describe('buildUniquenessKey', () => {
  test('is equal for texts that differ in case and outer spaces', () => {
    expect(buildUniquenessKey(' ПІЛІНГ ')).toBe(buildUniquenessKey('Пілінг'));
  });

  test('differs for texts that differ in a diacritic', () => {
    expect(buildUniquenessKey('Łata')).not.toBe(buildUniquenessKey('Lata'));
  });
});

test.each([
  ['Łucja Wójcik', 'lucja wojcik'],
  ['Anke Groß', 'anke gross'],
  ['ÖHLER', 'ohler'],
  ['Ґудзь', 'гудзь'],
  ['Марʼяна', 'маряна'],
])('buildSearchKey folds %s to %s', (text, expectedKey) => {
  expect(buildSearchKey(text)).toBe(expectedKey);
});

test.each([
  ['Anna Maria Nowak', 'AN'],
  ['ірина ґудзь', 'ІҐ'],
  ['Cher', 'C'],
  ['Ola (sister) 💅', 'OS'],
  ['💅', ''],
])('getInitials of %s is "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
