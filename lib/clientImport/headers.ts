import { LANGUAGES } from '@/constants/enums';
import { common } from '@/data/translations/common';
import { csvExport } from '@/data/translations/csvExport';
import { CONTACT_WORDS, HEADER_SYNONYMS, OWNER_WORDS } from '@/lib/clientImport/headerSynonyms';
import type { ImportField, SourceColumn } from '@/lib/clientImport/sourceTable';
import { buildSearchKey } from '@/utils/text';

// A header that mentions one of these is mapped whatever else it says, so that none is left out.
const ALLERGY_PATTERN = /allerg|alerg|uczul|unvertraglich|алерг/;
const CONTRAINDICATION_PATTERNS = [
  /contra.?indic|kontraindik|gegenanzeig|przeciww?skaz|протипоказ/,
  /medical (alert|condition|histor)|staff alert|alert note/,
  /illness|disease|krankheit|erkrankung|chorob|захворюван|хвороб/,
  /medication|medikament|\bleki\b|(^| )ліки( |$)|медикамент/,
  /pregnan|schwanger|\bciaz|вагітн/,
];
/** `Allergy test date` holds dates, which are no substances. */
const DATE_PATTERN = /\b(date|data)\b|datum|дата/;
const MOBILE_PATTERN = /mobil|cell|handy|kom|моб/;

/** Every number becomes `1`, so that `Allergy 2` matches the template `Allergy 1`. */
function splitIntoWords(header: string): string[] {
  return (
    buildSearchKey(header)
      .replace(/\d+/g, ' 1 ')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

function buildHeaderKey(header: string): string {
  return splitIntoWords(header).join('');
}

function listKnownHeaders(): [header: string, field: string][] {
  const synonyms = Object.entries(HEADER_SYNONYMS).flatMap(([field, headers]) =>
    headers.split(',').map((header): [string, string] => [header, field]),
  );
  const ownLabels = LANGUAGES.flatMap((language) =>
    Object.entries({ ...common[language].clientField, ...csvExport[language].allergyHeader }).map(
      ([field, label]): [string, string] => [label.replace('{{number}}', '1'), field],
    ),
  );
  return [...synonyms, ...ownLabels];
}

interface Vocabulary {
  fieldsByKey: Map<string, ImportField>;
  ownerWords: string[];
  contactWords: string[];
}

let vocabulary: Vocabulary | undefined;

/** Built on first use, to keep it out of the app's launch. */
function getVocabulary(): Vocabulary {
  vocabulary ??= {
    fieldsByKey: new Map(
      listKnownHeaders().map(([header, field]) => [buildHeaderKey(header), field as ImportField]),
    ),
    ownerWords: splitIntoWords(OWNER_WORDS),
    contactWords: [...splitIntoWords(CONTACT_WORDS), '1'],
  };
  return vocabulary;
}

/** Matches whole headers only, so that it can tell a header row from a row of values. */
export function findKnownField(header: string): ImportField | null {
  const { fieldsByKey, ownerWords, contactWords } = getVocabulary();
  const words = splitIntoWords(header);
  const wordsWithoutOwner = words.filter((word) => !ownerWords.includes(word));
  const field = fieldsByKey.get(words.join('')) ?? fieldsByKey.get(wordsWithoutOwner.join(''));
  if (field) return field;

  const contactKey = wordsWithoutOwner.filter((word) => !contactWords.includes(word)).join('');
  const contactField = fieldsByKey.get(contactKey);
  return contactField === 'phone' || contactField === 'email' ? contactField : null;
}

function findSafetyField(header: string): ImportField | null {
  const key = buildSearchKey(header);
  if (ALLERGY_PATTERN.test(key)) return DATE_PATTERN.test(key) ? 'notes' : 'allergies';
  return CONTRAINDICATION_PATTERNS.some((pattern) => pattern.test(key))
    ? 'contraindications'
    : null;
}

/** `Name` is the surname beside `Vorname`, and the first name beside `Surname`. */
function resolveBareName(fields: (ImportField | null)[]): ImportField {
  const hasFirstName = fields.includes('firstName');
  if (hasFirstName === fields.includes('lastName')) return 'fullName';
  return hasFirstName ? 'lastName' : 'firstName';
}

/** Suggests a field for each of `headers`. */
export function mapHeaders(headers: string[]): (ImportField | null)[] {
  const fields = headers.map((header) => findKnownField(header) ?? findSafetyField(header));
  return headers.map((header, index) =>
    buildHeaderKey(header) === 'name' ? resolveBareName(fields) : (fields[index] ?? null),
  );
}

export function isMobileColumn({ header }: SourceColumn): boolean {
  return MOBILE_PATTERN.test(buildSearchKey(header));
}
