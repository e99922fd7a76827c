import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import { readAllergies } from '@/lib/clientImport/allergyCells';
import { isNoValue, shortenText, splitEmails, splitPhones } from '@/lib/clientImport/cellValues';
import { findKnownField, isMobileColumn } from '@/lib/clientImport/headers';
import {
  checkBirthDate,
  checkEmail,
  checkPhone,
  checkSkinType,
  selectValue,
} from '@/lib/clientImport/singleValues';
import type { ImportField, SourceColumn, SourceRow } from '@/lib/clientImport/sourceTable';
import { formatNoteLine, type RowWarning } from '@/lib/clientImport/warnings';
import {
  createClientSchema,
  type ClientInput,
  type ClientValues,
} from '@/lib/clients/clientSchema';
import type { Formats } from '@/lib/formats';
import { groupByKey } from '@/utils/arrays';
import type { LocalDate } from '@/utils/localDate';
import { cleanLine, cleanText } from '@/utils/text';

/** Values that move to the notes are labelled and formatted in the user's language. */
export interface ImportContext {
  today: LocalDate;
  t: TFunction;
  formatDate: Formats['formatDate'];
}

export interface ParsedClient {
  values: ClientValues;
  warnings: RowWarning[];
}

interface Cell {
  text: string;
  column: SourceColumn;
}
type GetCells = (field: ImportField) => Cell[];

interface SingleValues extends Pick<ClientInput, 'phone' | 'email' | 'birthDate' | 'skinType'> {
  warnings: RowWarning[];
}

const ALLERGY_FIELDS: (ImportField | null)[] = ['allergies', 'singleAllergy', 'allergyDetails'];

/** First and last name win over a display name, which in an address book may be a nickname. */
function readName(getCells: GetCells): string {
  const [fullName, firstName, middleName, lastName] = (
    ['fullName', 'firstName', 'middleName', 'lastName'] as const
  ).map((field) => [...new Set(getCells(field).map(({ text }) => text))].join(' '));
  const usesParts = (firstName && lastName) || !fullName;
  return cleanLine(usesParts ? `${firstName} ${middleName} ${lastName}` : fullName);
}

/** Puts the end of an overlong `text` into `warnings`, and from there into the notes. */
function fitText(field: RowWarning['field'], text: string, warnings: RowWarning[]): string {
  const maxLength = field === 'fullName' ? MAX_NAME_LENGTH : MAX_TEXT_LENGTH;
  if (text.length <= maxLength) return text;
  const shortenedText = shortenText(text, maxLength);
  warnings.push({ kind: 'tooLong', field, value: `…${text.slice(shortenedText.length - 1)}` });
  return shortenedText;
}

function buildNotes(ownNotes: string, warnings: RowWarning[], t: TFunction): string {
  const movedLines = warnings.map((warning) => formatNoteLine(warning, t));
  const notes = [ownNotes, ...movedLines].filter(Boolean).join('\n');
  if (notes.length <= MAX_TEXT_LENGTH) return notes;
  warnings.push({ kind: 'notesShortened', field: 'notes', value: '' });
  // The moved values go first, because their warnings promise that they are kept.
  return shortenText([...movedLines, ownNotes].join('\n'), MAX_TEXT_LENGTH);
}

function readSingleValues(getCells: GetCells, context: ImportContext): SingleValues {
  const getValueCells: GetCells = (field) => getCells(field).filter(({ text }) => !isNoValue(text));
  const phone = selectValue(
    'phone',
    getValueCells('phone').flatMap(({ text }) => splitPhones(text).map(checkPhone)),
  );
  const email = selectValue(
    'email',
    getValueCells('email').flatMap(({ text }) => splitEmails(text).map(checkEmail)),
  );
  const birthDate = selectValue(
    'birthDate',
    getValueCells('birthDate').map(({ text, column }) =>
      checkBirthDate(text, column.dateOrder ?? null, context),
    ),
  );
  const skinType = selectValue(
    'skinType',
    getValueCells('skinType').map(({ text }) => checkSkinType(text)),
  );
  return {
    phone: phone.value,
    email: email.value,
    birthDate: birthDate.value,
    skinType: skinType.value,
    warnings: [phone, email, birthDate, skinType].flatMap(({ warnings }) => warnings),
  };
}

/** The columns of each field from left to right, except that mobile phones come first. */
function groupColumns(columns: SourceColumn[]): Map<ImportField | null, SourceColumn[]> {
  const mobileColumns = columns.filter(
    (column) => column.field === 'phone' && isMobileColumn(column),
  );
  return groupByKey([...new Set([...mobileColumns, ...columns])], ({ field }) => field);
}

/** The columns whose header says more than their field: a `yes` needs its `Pregnant`. */
function listLabeledColumns(columns: SourceColumn[]): SourceColumn[] {
  return columns.filter(({ header, field }) => header !== '' && field !== findKnownField(header));
}

/**
 * Returns a function that turns a row into a valid client, or into null when it has no name.
 * In a column without a `dateOrder`, an ambiguous date goes to the notes.
 */
export function createRowReader(
  columns: SourceColumn[],
  context: ImportContext,
): (row: SourceRow) => ParsedClient | null {
  const schema = createClientSchema(context.today);
  const columnsByField = groupColumns(columns);
  const labeledColumns = listLabeledColumns(columns);
  const allergyColumns = columns.filter(({ field }) => ALLERGY_FIELDS.includes(field));
  // "None" as a contraindication would raise a false alert, but an export must return unchanged.
  const isOwnExport = columnsByField.has('singleAllergy');
  const isContraindication = ({ text }: Cell): boolean => isOwnExport || !isNoValue(text);

  function joinCells(cells: Cell[]): string {
    return cells
      .map(({ column, text }) =>
        labeledColumns.includes(column) ? `${column.header}: ${text}` : text,
      )
      .join('\n');
  }

  return function readRow({ cells, surplusCells }) {
    const getCells: GetCells = (field) =>
      (columnsByField.get(field) ?? [])
        .map((column) => ({ column, text: cleanText(cells[column.index] ?? '') }))
        .filter(({ text }) => text !== '');

    const fullName = readName(getCells);
    if (fullName === '') return null;

    const { warnings, ...singleValues } = readSingleValues(getCells, context);
    if (surplusCells.length > 0) {
      const value = cleanText(surplusCells.join(', '));
      warnings.push({ kind: 'surplusCells', field: 'notes', value });
    }
    const contraindications = joinCells(getCells('contraindications').filter(isContraindication));
    const input = {
      ...singleValues,
      fullName: fitText('fullName', fullName, warnings),
      allergies: readAllergies(cells, allergyColumns).map(({ substance, details }) => ({
        substance,
        details: fitText('allergies', details, warnings),
      })),
      contraindications: fitText('contraindications', contraindications, warnings),
      skinCondition: fitText('skinCondition', joinCells(getCells('skinCondition')), warnings),
    };
    const notes = buildNotes(joinCells(getCells('notes')), warnings, context.t);
    return { values: v.parse(schema, { ...input, notes }), warnings };
  };
}
