// SCAFFOLD
export function ProcedureEditScreen(): null {
  return null;
}
