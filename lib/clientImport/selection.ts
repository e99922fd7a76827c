import type { ClientRow, DuplicateRow, Review } from '@/lib/clientImport/review';

/** The user's own choices by row number. They outlast a change of mapping or a subscription. */
export type SelectionOverrides = ReadonlyMap<number, boolean>;

/** New rows are selected by default, as many as `capacity` permits; duplicates are not. */
export function listSelectedRows(
  { newRows, duplicateRows }: Review,
  overrides: SelectionOverrides,
  capacity: number,
): ClientRow[] {
  return [
    ...newRows.filter((row, index) => overrides.get(row.rowNumber) ?? index < capacity),
    ...duplicateRows.filter((row) => overrides.get(row.rowNumber)),
  ];
}

export function overrideSelection(
  overrides: SelectionOverrides,
  rowNumbers: number[],
  isSelected: boolean,
): SelectionOverrides {
  return new Map([
    ...overrides,
    ...rowNumbers.map((rowNumber) => [rowNumber, isSelected] as const),
  ]);
}

/** The duplicates whose allergies or contraindications stay out of the records. */
export function listSkippedAlertRows(
  { duplicateRows }: Review,
  overrides: SelectionOverrides,
): DuplicateRow[] {
  return duplicateRows.filter(
    ({ rowNumber, missingAlerts }) => missingAlerts.length > 0 && !overrides.get(rowNumber),
  );
}
