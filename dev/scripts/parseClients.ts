import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import { DEFAULT_ENCODING, ENCODINGS } from '@/lib/clientImport/decodeText';
import { assertFileSize, readTable } from '@/lib/clientImport/readTable';
import { FileRefusedError } from '@/lib/clientImport/refusal';
import { buildReview, type DuplicateRow, type Review } from '@/lib/clientImport/review';
import { hasNameColumn, type DateOrder, type SourceTable } from '@/lib/clientImport/sourceTable';
import { formatWarning } from '@/lib/clientImport/warnings';
import { createFormats } from '@/lib/formats';
import { getI18n } from '@/lib/i18n';
import { toLocalDate } from '@/utils/localDate';

const USAGE = 'Usage: parse-clients FILE [ENCODING] [--date-order dayFirst|monthFirst]';
const { t } = getI18n('en');

interface Options {
  filePath: string;
  encoding: string;
  dateOrder: DateOrder | undefined;
}

function parseOptions(): Options {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [filePath, encoding = DEFAULT_ENCODING] = positionals;
  const dateOrder = values['date-order'];
  if (filePath === undefined) throw new Error(USAGE);
  if (!normalizeEncoding(encoding)) throw new Error(`Unknown ENCODING "${encoding}". ${USAGE}`);
  if (dateOrder === undefined || dateOrder === 'dayFirst' || dateOrder === 'monthFirst') {
    return { filePath, encoding, dateOrder };
  }
  throw new Error(`Unknown --date-order "${dateOrder}". ${USAGE}`);
}

async function reviewTable(table: SourceTable, dateOrder?: DateOrder): Promise<Review> {
  if (!hasNameColumn(table)) {
    throw new Error(
      'No name column: no header such as "Name" or "First Name" has values under it.',
    );
  }
  const { formatDate } = createFormats(
    { language: 'en', currency: 'EUR' },
    {
      languageCodes: [],
      regionCode: null,
      currencyCode: null,
      uses24HourClock: true,
      firstWeekday: 1,
    },
  );
  const columns = table.columns.map((column) => ({ ...column, dateOrder }));
  const today = toLocalDate(new Date());
  const review = await buildReview({ ...table, columns }, [], { today, t, formatDate });

  const question = review.dateQuestions.find(({ answer }) => answer === null);
  if (question) {
    throw new Error(
      `Ambiguous date order in column ${question.columnIndex + 1}: "${question.ambiguousCell}". ` +
        'Pass --date-order dayFirst or --date-order monthFirst.',
    );
  }
  return review;
}

function describeDuplicate({ original, missingAlerts }: DuplicateRow): string {
  const text = `Skipped as a duplicate of row ${original.rowNumber}.`;
  if (missingAlerts.length === 0) return text;
  return `${text} ${t('clientImport.missingAlerts', { alerts: missingAlerts.join(', ') })}`;
}

async function parseClients({ filePath, encoding, dateOrder }: Options): Promise<object> {
  assertFileSize(statSync(filePath).size);
  const table = readTable(readFileSync(filePath), encoding);
  const { newRows, duplicateRows, rejectedRows } = await reviewTable(table, dateOrder);
  return {
    clients: newRows.map(({ values }) => values),
    warnings: [
      ...newRows.flatMap(({ rowNumber, warnings }) =>
        warnings.map((warning) => ({ rowNumber, message: formatWarning(warning, t) })),
      ),
      ...duplicateRows.map((row) => ({
        rowNumber: row.rowNumber,
        message: describeDuplicate(row),
      })),
    ],
    rejectedRows: rejectedRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      reason: 'No name',
      cells,
    })),
    leftOutColumns: table.columns
      .filter(({ field }) => field === null)
      .map(({ header, index }) => header || t('clientImport.unnamedColumn', { number: index + 1 })),
  };
}

function describeError(error: unknown): string {
  if (!(error instanceof FileRefusedError)) {
    return error instanceof Error ? error.message : String(error);
  }
  const { reason, details } = error;
  const title = t(`clientImport.refusal.${reason}.title`);
  const message = `${title}. ${t(`clientImport.refusal.${reason}.text`, { ...details })}`;
  if (reason !== 'invalidEncoding') return message;
  return `${message} Here, pass it as ENCODING: ${ENCODINGS.join(', ')}.`;
}

async function main(): Promise<void> {
  console.log(JSON.stringify(await parseClients(parseOptions()), null, 2));
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
