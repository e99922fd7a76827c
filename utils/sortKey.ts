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

type AlphabetName = keyof typeof ALPHABETS;

/** Folding a letter calls `normalize`, which would dominate an import of thousands of names. */
const LETTER_KEY_CACHES: Record<AlphabetName, Map<string, string>> = {
  en: new Map(),
  pl: new Map(),
  uk: new Map(),
};

function buildLetterKey(letter: string, alphabet: string): string {
  return (alphabet.includes(letter) ? [letter] : [...buildSearchKey(letter)])
    .map((baseLetter) => {
      const rank = alphabet.indexOf(baseLetter);
      return rank === -1 ? `~${baseLetter}` : String.fromCharCode(FIRST_RANK_CODE + rank);
    })
    .join('');
}

/**
 * Builds a key whose binary order is the alphabetical order of `name`. SQLite has no locale
 * collation, and an index on this key lets a list be read page by page.
 */
export function buildSortKey(name: string, alphabetName: AlphabetName): string {
  const cache = LETTER_KEY_CACHES[alphabetName];
  let sortKey = '';
  for (const letter of buildUniquenessKey(name)) {
    if (!cache.has(letter)) cache.set(letter, buildLetterKey(letter, ALPHABETS[alphabetName]));
    sortKey += cache.get(letter);
  }
  return sortKey;
}
