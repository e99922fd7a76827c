// SCAFFOLD
export function ProceduresSection(): null {
  return null;
}
