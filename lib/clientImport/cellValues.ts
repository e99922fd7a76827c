import { LANGUAGES, SKIN_TYPES, type SkinType } from '@/constants/enums';
import { common } from '@/data/translations/common';
import { buildSearchKey, cleanLine, cleanPhone, extractDigits } from '@/utils/text';

/** What people and programs write in place of leaving a cell empty. */
const PLACEHOLDER =
  /^(?:[-–—/]+|0|0\/0\/00|0000-00-00|#?n\/?[ad]|k\. ?a|b\/d|null|false|nkd?a)\.?$/i;
const NEGATION_WORDS = new Set(
  'no none not nein kein keine nicht nie brak ні не нема немає відсутні відсутня'.split(' '),
);
/** With a negation, these still name nothing: `keine Allergien bekannt`, but not `no latex`. */
const GENERIC_WORDS = new Set(
  `known applicable allergy allergies contraindications
  bekannt bekannte bekannten vorhanden angabe allergie allergien kontraindikationen
  ma dotyczy danych znanych stwierdzono alergii uczuleń uczulenia przeciwwskazań
  має відомо виявлено алергії алергій алергія протипоказань протипоказання`.split(/\s+/),
);
/** Google separates the values of one cell with ` ::: `. */
const VALUE_SEPARATOR = /\s:::\s|[;\n]/;
const PHONE_SEPARATOR = /[,/]| (?:or|oder|lub|albo|або|чи) /i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d+$/i;
/** More than the longest area code, so that `033203/123456` stays one number. */
const MIN_LISTED_PHONE_DIGITS = 7;
const SKIN_WORDS = /\b(?:skin|haut|cera|skora)\b|шкіра/;

function isNegation(cell: string): boolean {
  const words = cell
    .toLowerCase()
    .split(/[\s.]+/)
    .filter(Boolean);
  return (
    words.some((word) => NEGATION_WORDS.has(word)) &&
    words.every((word) => NEGATION_WORDS.has(word) || GENERIC_WORDS.has(word))
  );
}

export function isNoValue(cell: string): boolean {
  return cell === '' || PLACEHOLDER.test(cell) || isNegation(cell);
}

function splitValues(cell: string): string[] {
  return cell.split(VALUE_SEPARATOR).map(cleanLine).filter(Boolean);
}

/** A spreadsheet saves a long number as `4,86E+10`, and its last digits are lost. */
export function isRoundedNumber(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

export function splitPhones(cell: string): string[] {
  return splitValues(cell).flatMap((text) => {
    const parts = text.split(PHONE_SEPARATOR).map((part) => part.trim());
    const isList = parts.every((part) => extractDigits(part).length >= MIN_LISTED_PHONE_DIGITS);
    return isList ? parts : [text];
  });
}

/** Rewrites `tel:+49…`, `0171/1234567`, `600.111.222` and `600111222,00` as the form takes them. */
export function normalizePhone(text: string): string {
  return cleanPhone(
    text
      .replace(/^tel[.:]+/i, '')
      .replace(/^(\d+)[.,]00?$/, '$1')
      .replace(/[/.,]/g, ' '),
  );
}

export function splitEmails(cell: string): string[] {
  return splitValues(cell).flatMap((text) => {
    const parts = text.split(/[, ]+/).filter(Boolean);
    return parts.every((part) => part.includes('@')) ? parts : [text];
  });
}

/** Takes the address out of `mailto:…` and `Name <…>`. */
export function normalizeEmail(text: string): string {
  return (/<(.+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');
}

let skinTypesByLabel: Map<string, SkinType> | undefined;

export function findSkinType(cell: string): SkinType | undefined {
  skinTypesByLabel ??= new Map(
    LANGUAGES.flatMap((language) =>
      SKIN_TYPES.map((type) => [buildSearchKey(common[language].skinType[type]), type] as const),
    ),
  );
  return skinTypesByLabel.get(buildSearchKey(cell).replace(SKIN_WORDS, '').trim());
}

/** Cuts `text` to `maxLength` with an ellipsis, never inside a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
