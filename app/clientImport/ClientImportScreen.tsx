// SCAFFOLD
export function ClientImportScreen(): null {
  return null;
}
