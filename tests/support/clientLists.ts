import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readTable } from '@/lib/clientImport/readTable';
import { buildReview } from '@/lib/clientImport/review';
import { createFormats } from '@/lib/formats';
import { getI18n } from '@/lib/i18n';

export function readClientListFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/clientLists', fileName)));
}

export function encodeLines(lines) {
  return new TextEncoder().encode(lines.join('\r\n'));
}

export function reviewTable(table, { storedClients = [], language = 'en' } = {}) {
  const { formatDate } = createFormats({ language, currency: 'EUR' }, { regionCode: 'IE' });
  const context = { today: '2027-01-12', t: getI18n(language).t, formatDate };
  return buildReview(table, storedClients, context);
}

export function reviewLines(lines, options?) {
  return reviewTable(readTable(encodeLines(lines), 'UTF-8'), options);
}

/** The new clients of a file with these lines, each with its `warnings`. */
export async function parseLines(...lines) {
  const { newRows } = await reviewLines(lines);
  return newRows.map(({ values, warnings }) => ({ ...values, warnings }));
}

/** The client of a file with one named row that has `cell` under `header`. */
export async function parseCell(header, cell) {
  const [client] = await parseLines(`Name;${header}`, `Marta;"${cell.replaceAll('"', '""')}"`);
  return client;
}
