// SCAFFOLD
/** For Settings: a ListRowButton that exports all clients. */
export function ExportClientsRow(): null {
  return null;
}
