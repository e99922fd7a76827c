import { analyzeDateOrder } from '@/lib/clientImport/birthDates';
import {
  createDuplicateIndex,
  listMissingAlerts,
  type KnownClient,
} from '@/lib/clientImport/duplicates';
import {
  createRowReader,
  type ImportContext,
  type ParsedClient,
} from '@/lib/clientImport/rowReader';
import type { DateOrder, SourceColumn, SourceTable } from '@/lib/clientImport/sourceTable';
import { splitIntoChunks } from '@/utils/arrays';

interface NewRow extends ParsedClient {
  status: 'new';
  rowNumber: number;
}

export interface DuplicateRow extends ParsedClient {
  status: 'duplicate';
  rowNumber: number;
  original: KnownClient;
  /** Allergies and contraindications that `original` lacks. */
  missingAlerts: string[];
}

/** A row without a name. */
export interface RejectedRow {
  status: 'rejected';
  rowNumber: number;
  cells: string[];
}

export type ClientRow = NewRow | DuplicateRow;
export type ReviewRow = ClientRow | RejectedRow;

/** Asked for a birth date column whose values do not prove the order of day and month. */
export interface DateQuestion {
  columnIndex: number;
  ambiguousCell: string;
  answer: DateOrder | null;
}

export interface Review {
  newRows: NewRow[];
  duplicateRows: DuplicateRow[];
  rejectedRows: RejectedRow[];
  dateQuestions: DateQuestion[];
}

/** Rows that are read between two chances for the screen to respond. */
const CHUNK_SIZE = 1000;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function decideDateOrders({ columns, rows }: SourceTable): {
  columns: SourceColumn[];
  dateQuestions: DateQuestion[];
} {
  const dateQuestions: DateQuestion[] = [];
  const decidedColumns = columns.map((column) => {
    if (column.field !== 'birthDate') return column;
    const { dateOrder, ambiguousCell } = analyzeDateOrder(
      rows.map(({ cells }) => cells[column.index] ?? ''),
    );
    if (ambiguousCell === null) return { ...column, dateOrder: dateOrder ?? undefined };
    const answer = column.dateOrder ?? dateOrder;
    dateQuestions.push({ columnIndex: column.index, ambiguousCell, answer });
    return { ...column, dateOrder: answer ?? undefined };
  });
  return { columns: decidedColumns, dateQuestions };
}

/** Validates every row of `table` and classifies it. Each list keeps the order of the file. */
export async function buildReview(
  table: SourceTable,
  storedClients: KnownClient[],
  context: ImportContext,
): Promise<Review> {
  const { columns, dateQuestions } = decideDateOrders(table);
  const review: Review = { newRows: [], duplicateRows: [], rejectedRows: [], dateQuestions };
  const readRow = createRowReader(columns, context);
  const duplicateIndex = createDuplicateIndex(storedClients);

  for (const rows of splitIntoChunks(table.rows, CHUNK_SIZE)) {
    await yieldToEventLoop();
    for (const row of rows) {
      const { rowNumber } = row;
      const client = readRow(row);
      const original = client && duplicateIndex.findOrAdd({ ...client.values, rowNumber });
      if (!client) {
        const cells = [...row.cells, ...row.surplusCells].filter(Boolean);
        review.rejectedRows.push({ status: 'rejected', rowNumber, cells });
      } else if (original) {
        const missingAlerts = listMissingAlerts(client.values, original);
        review.duplicateRows.push({
          ...client,
          status: 'duplicate',
          rowNumber,
          original,
          missingAlerts,
        });
      } else {
        review.newRows.push({ ...client, status: 'new', rowNumber });
      }
    }
  }
  return review;
}

function moveToFront<Row>(rows: Row[], isFirst: (row: Row) => boolean): Row[] {
  return [...rows.filter(isFirst), ...rows.filter((row) => !isFirst(row))];
}

/** In a long list, the rows that need a look would otherwise never be seen. */
export function sortByAttention(review: Review): Review {
  return {
    ...review,
    newRows: moveToFront(review.newRows, ({ warnings }) => warnings.length > 0),
    duplicateRows: moveToFront(review.duplicateRows, (row) => row.missingAlerts.length > 0),
  };
}
