/** Direction marks, zero-width spaces, soft hyphens and NUL, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u0000\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Anything but precomposed Latin and Cyrillic text. On Android, `normalize` is a call into Java. */
const NEEDS_CLEANING = /[^\n -~\u00C0-\u017F\u0400-\u045F]/;
const APOSTROPHES = /['’‘ʼ`´]/g;
/** Letters that NFD does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ґ: 'г',
};

/** Cleans multi-line input: NFC, LF line endings, no invisible characters, trimmed. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Cleans single-line input: as `cleanText`, with each whitespace run reduced to one space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

export function cleanPhone(text: string): string {
  return cleanLine(text).replace(/[\u2010-\u2015\u2212]/g, '-');
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Equal for names that differ only in letter case, spacing or apostrophe form. */
export function buildUniquenessKey(text: string): string {
  return cleanLine(text).toLowerCase().replace(APOSTROPHES, "'");
}

/** As `buildUniquenessKey`, and also without diacritics and apostrophes. */
export function buildSearchKey(text: string): string {
  return buildUniquenessKey(text)
    .normalize('NFD')
    .replace(/['\u0300-\u036F]/g, '')
    .replace(/[łßøđæœıґ]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** The first letters of the first and the last word, in upper case. */
export function getInitials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const outerLetters = letters.filter((_, index) => index === 0 || index === letters.length - 1);
  return outerLetters.join('').toUpperCase();
}
