import { buildSearchKey, buildUniquenessKey } from '@/utils/text';

const SEPARATORS_AND_DIGITS = ' -,.()0123456789';
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const POLISH = 'aąbcćdeęfghijklłmnńoópqrsśtuvwxyzźż';
const CYRILLIC = 'абвгґдеєжзиіїйклмнопрстуфхцчшщъыьэюя';

/** German orders letters as English does: an umlaut sorts with its base letter. */
const ALPHABETS = {
  en: SEPARATORS_AND_DIGITS + LATIN + CYRILLIC,
  pl: SEPARATORS_AND_DIGITS + POLISH + CYRILLIC,
  uk: SEPARATORS_AND_DIGITS + CYRILLIC + LATIN,
};
const FIRST_RANK_CODE = 0x21;

/**
 * Builds a key whose binary order is the alphabetical order of `name`. SQLite has no locale
 * collation, and an index on this key lets a list be read page by page.
 */
export function buildSortKey(name: string, alphabetName: keyof typeof ALPHABETS): string {
  const alphabet = ALPHABETS[alphabetName];
  return [...buildUniquenessKey(name)]
    .flatMap((letter) => (alphabet.includes(letter) ? [letter] : [...buildSearchKey(letter)]))
    .map((letter) => {
      const rank = alphabet.indexOf(letter);
      return rank === -1 ? `~${letter}` : String.fromCharCode(FIRST_RANK_CODE + rank);
    })
    .join('');
}
