// SCAFFOLD
export function VisitEditScreen(): null {
  return null;
}
