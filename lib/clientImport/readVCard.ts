import {
  findSample,
  type ImportField,
  type SourceColumn,
  type SourceTable,
} from '@/lib/clientImport/sourceTable';
import {
  getParameter,
  parseCards,
  readComponents,
  readText,
  type VCardProperty,
} from '@/lib/clientImport/vCardSyntax';

/** The review names these when a card has them. Their values are never decoded. */
export const LEFT_OUT_PROPERTIES = ['ADR', 'ORG', 'TITLE', 'NICKNAME', 'URL', 'PHOTO'] as const;

type Card = VCardProperty[];

function selectProperties(card: Card, name: string): VCardProperty[] {
  return card.filter((property) => property.name === name);
}

function readName(card: Card, encoding: string): string {
  const [formattedName] = selectProperties(card, 'FN');
  const [structuredName] = selectProperties(card, 'N');
  const fullName = formattedName && readText(formattedName, encoding);
  if (fullName || !structuredName) return fullName ?? '';
  const [lastName, firstName, middleName] = readComponents(structuredName, encoding);
  return [firstName, middleName, lastName].filter(Boolean).join(' ');
}

/** Lower is better: the preferred entry, then a mobile, and a fax or pager last. */
function rankContact({ parameters }: VCardProperty): number {
  if (/FAX|PAGER/.test(parameters)) return 3;
  if (parameters.includes('PREF')) return 0;
  return /CELL|IPHONE/.test(parameters) ? 1 : 2;
}

function readLines(properties: VCardProperty[], encoding: string): string {
  const lines = properties.map((property) => readText(property, encoding));
  return [...new Set(lines)].filter(Boolean).join('\n');
}

function readContacts(card: Card, name: string, encoding: string): string {
  const properties = selectProperties(card, name);
  properties.sort((first, second) => rankContact(first) - rankContact(second));
  return readLines(properties, encoding);
}

function readBirthday(card: Card, encoding: string): string {
  const [property] = selectProperties(card, 'BDAY');
  if (!property) return '';
  const text = readText(property, encoding);
  const isYearOmitted = getParameter(property, 'X-APPLE-OMIT-YEAR') !== undefined;
  return isYearOmitted ? text.replace(/^\d{4}-?/, '--') : text;
}

const FIELD_READERS: [ImportField, (card: Card, encoding: string) => string][] = [
  ['fullName', readName],
  ['phone', (card, encoding) => readContacts(card, 'TEL', encoding)],
  ['email', (card, encoding) => readContacts(card, 'EMAIL', encoding)],
  ['birthDate', readBirthday],
  ['notes', (card, encoding) => readLines(selectProperties(card, 'NOTE'), encoding)],
];

/** Reads vCard 2.1, 3.0 and 4.0. `encoding` applies to quoted-printable text without a CHARSET. */
export function readVCard(text: string, encoding: string): SourceTable {
  const cards = parseCards(text);
  const rows = cards.map((card, index) => ({
    rowNumber: index + 1,
    cells: FIELD_READERS.map(([, readField]) => readField(card, encoding)),
    surplusCells: [],
  }));
  const importedColumns = FIELD_READERS.map(([field], index): SourceColumn => ({
    index,
    header: '',
    sample: findSample(rows, index),
    field,
  }));
  const leftOutColumns = LEFT_OUT_PROPERTIES.filter((name) =>
    cards.some((card) => card.some((property) => property.name === name)),
  ).map((header, index): SourceColumn => ({
    index: FIELD_READERS.length + index,
    header,
    sample: '',
    field: null,
  }));
  return {
    format: 'vCard',
    columns: [...importedColumns, ...leftOutColumns],
    rows,
    titleRowCount: 0,
  };
}
