// A spreadsheet evaluates a cell that starts with one of `= + - @`, and converts one that starts
// with a digit or a bracket to a number or a date. A leading apostrophe prevents both. Text that
// already looks escaped is escaped again, so that `unescapeTextCell` is an exact inverse.
const NEEDS_ESCAPE = /^'*[=+\-@\d(]/;

export function escapeTextCell(text: string | null): string {
  if (text === null) return '';
  return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

/** Also unwraps `="0171…"`, with which other programs keep a cell as text. */
export function unescapeTextCell(cell: string): string {
  if (cell.startsWith("'") && NEEDS_ESCAPE.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
