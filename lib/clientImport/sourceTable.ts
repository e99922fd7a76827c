/** What a column can be imported as, in the order of the mapping menu. */
export const IMPORT_FIELDS = [
  'fullName',
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'email',
  'birthDate',
  'skinType',
  'skinCondition',
  'allergies',
  'singleAllergy',
  'allergyDetails',
  'contraindications',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface SourceColumn {
  /** Index into `SourceRow.cells`. */
  index: number;
  /** Empty when the file gives the column no header. */
  header: string;
  /** The first value in the column. */
  sample: string;
  /** Null leaves the column out. */
  field: ImportField | null;
  /** The user's answer, which overrides the order that the values imply. */
  dateOrder?: DateOrder;
}

export interface SourceRow {
  /** 1-based: the row as a spreadsheet numbers it, or the position of the card in a vCard file. */
  rowNumber: number;
  cells: string[];
  /** Non-empty cells beyond the last header, which usually come from an unquoted delimiter. */
  surplusCells: string[];
}

/** A CSV or vCard file in one shape. Columns without any value are omitted. */
export interface SourceTable {
  format: 'csv' | 'vCard';
  columns: SourceColumn[];
  rows: SourceRow[];
  /** The non-empty rows above the header, which are not imported. */
  titleRowCount: number;
}

export function isNameField(field: ImportField | null): boolean {
  return field === 'fullName' || field === 'firstName' || field === 'lastName';
}

export function hasNameColumn({ columns }: SourceTable): boolean {
  return columns.some(({ field }) => isNameField(field));
}

export function findSample(rows: SourceRow[], columnIndex: number): string {
  return rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex] ?? '';
}

export function updateColumn(
  table: SourceTable,
  columnIndex: number,
  changes: Partial<Pick<SourceColumn, 'field' | 'dateOrder'>>,
): SourceTable {
  const columns = table.columns.map((column) =>
    column.index === columnIndex ? { ...column, ...changes } : column,
  );
  return { ...table, columns };
}
