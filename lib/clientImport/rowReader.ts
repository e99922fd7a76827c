import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import { readAllergies } from '@/lib/clientImport/allergyCells';
import { isNoValue, shortenText, splitEmails, splitPhones } from '@/lib/clientImport/cellValues';
import { isMobileColumn, mapHeaders } from '@/lib/clientImport/headers';
import {
  checkBirthDate,
  checkEmail,
  checkPhone,
  checkSkinType,
  selectValue,
} from '@/lib/clientImport/singleValues';
import type { ImportField, SourceColumn, SourceRow } from '@/lib/clientImport/sourceTable';
import { formatNoteLine, type RowWarning } from '@/lib/clientImport/warnings';
import { createClientSchema, type ClientValues } from '@/lib/clients/clientSchema';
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

/**
 * Returns a function that turns a row into a valid client, or into null when it has no name.
 * The `dateOrder` of each column must already be decided; without one, ambiguous dates are noted.
 */
export function createRowReader(
  columns: SourceColumn[],
  context: ImportContext,
): (row: SourceRow) => ParsedClient | null {
  const schema = createClientSchema(context.today);
  const mobileFirst = [
    ...columns.filter((column) => column.field === 'phone' && isMobileColumn(column)),
    ...columns,
  ];
  const columnsByField = groupByKey([...new Set(mobileFirst)], ({ field }) => field);
  const allergyColumns = columns.filter(({ field }) => ALLERGY_FIELDS.includes(field));
  // "Address" imported as notes keeps its header, without which the value would mean little.
  const suggestedFields = mapHeaders(columns.map(({ header }) => header));
  const labeledColumns = columns.filter(
    ({ header, field }, index) => header !== '' && field !== suggestedFields[index],
  );

  return function readRow({ cells, surplusCells }) {
    const getCells: GetCells = (field) =>
      (columnsByField.get(field) ?? [])
        .map((column) => ({ column, text: cleanText(cells[column.index] ?? '') }))
        .filter(({ text }) => text !== '');
    const getValueCells: GetCells = (field) =>
      getCells(field).filter(({ text }) => !isNoValue(text));
    const readText = (field: ImportField): string =>
      getCells(field)
        .map(({ column, text }) =>
          labeledColumns.includes(column) ? `${column.header}: ${text}` : text,
        )
        .join('\n');

    const fullName = readName(getCells);
    if (fullName === '') return null;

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

    const warnings = [phone, email, birthDate, skinType].flatMap((result) => result.warnings);
    if (surplusCells.length > 0) {
      const value = cleanText(surplusCells.join(', '));
      warnings.push({ kind: 'surplusCells', field: 'notes', value });
    }
    const input = {
      fullName: fitText('fullName', fullName, warnings),
      phone: phone.value,
      email: email.value,
      birthDate: birthDate.value,
      skinType: skinType.value,
      allergies: readAllergies(cells, allergyColumns).map(({ substance, details }) => ({
        substance,
        details: fitText('allergies', details, warnings),
      })),
      contraindications: fitText('contraindications', readText('contraindications'), warnings),
      skinCondition: fitText('skinCondition', readText('skinCondition'), warnings),
    };
    const notes = buildNotes(readText('notes'), warnings, context.t);
    return { values: v.parse(schema, { ...input, notes }), warnings };
  };
}
