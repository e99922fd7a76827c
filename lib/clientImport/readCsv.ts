import Papa from 'papaparse';

import { findKnownField, mapHeaders } from '@/lib/clientImport/headers';
import { MAX_ROW_COUNT } from '@/lib/clientImport/limits';
import { FileRefusedError } from '@/lib/clientImport/refusal';
import {
  findSample,
  isNameField,
  type SourceRow,
  type SourceTable,
} from '@/lib/clientImport/sourceTable';
import { unescapeTextCell } from '@/lib/csvExport/textCells';
import { cleanLine } from '@/utils/text';

/** The first wins a tie, so that a one-column list keeps the comma in `Nowak, Marta`. */
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64_000;

interface Layout {
  delimiter: string;
  /** 0 when the file has no recognisable header. */
  headerRowNumber: number;
  headers: string[];
  titleRowCount: number;
}

/** The number of distinct fields that `cells` name; 0 when they are unlikely to be a header. */
function scoreHeaderRow(cells: string[]): number {
  const fields = [...new Set(cells.map(findKnownField))].filter((field) => field !== null);
  return fields.length > 1 || fields.some(isNameField) ? fields.length : 0;
}

/** Papa Parse's own delimiter guess is misled by a title row, so the header decides. */
function findLayout(text: string): Layout {
  const textStart = text.slice(0, HEADER_SEARCH_LENGTH);
  const config = { newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
  let bestLayout: Layout | undefined;
  let bestScore = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(textStart, { ...config, delimiter });
    for (const [index, cells] of data.entries()) {
      const score = scoreHeaderRow(cells);
      if (score <= bestScore) continue;
      bestScore = score;
      bestLayout = {
        delimiter,
        headerRowNumber: index + 1,
        headers: cells.map(cleanLine),
        titleRowCount: data.slice(0, index).filter((titleCells) => titleCells.some(cleanLine))
          .length,
      };
    }
  }
  if (bestLayout) return bestLayout;

  const guessConfig = { ...config, delimitersToGuess: DELIMITERS, skipEmptyLines: true };
  const { delimiter } = Papa.parse(textStart, guessConfig).meta;
  return { delimiter, headerRowNumber: 0, headers: [], titleRowCount: 0 };
}

/** Lists that were pasted together repeat their header. */
function isRepeatedHeader(cells: string[], headers: string[]): boolean {
  return headers.length > 0 && headers.every((header, index) => header === cells[index]);
}

function readRows(text: string, { delimiter, headerRowNumber, headers }: Layout): SourceRow[] {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // A stray quote joins the following rows into one cell, which would hide their clients.
      if (errors.length > 0) throw new FileRefusedError('unbalancedQuotes', { rowNumber });
      if (rowNumber <= headerRowNumber) return;

      const cells = data.map((cell) => unescapeTextCell(cell.trim()));
      if (!cells.some(Boolean) || isRepeatedHeader(cells, headers)) return;
      if (rows.length === MAX_ROW_COUNT) throw new FileRefusedError('tooManyRows');
      const surplusCells = headers.length > 0 ? cells.splice(headers.length).filter(Boolean) : [];
      rows.push({ rowNumber, cells, surplusCells });
    },
  });
  return rows;
}

/** Without a recognisable header, every row is kept and the user maps the columns. */
export function readCsv(fileText: string): SourceTable {
  // Papa Parse accepts one line ending per file, and an edited file can mix them.
  const text = fileText.replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const rows = readRows(text, layout);
  const fields = mapHeaders(layout.headers);
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: layout.headers[index] ?? '',
    sample: findSample(rows, index),
    field: fields[index] ?? null,
  }));
  return {
    format: 'csv',
    columns: columns.filter(({ sample }) => sample !== ''),
    rows,
    titleRowCount: layout.titleRowCount,
  };
}
