// SCAFFOLD
export function ProcedurePickerScreen(): null {
  return null;
}
