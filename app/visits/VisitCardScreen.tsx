// SCAFFOLD
export function VisitCardScreen(): null {
  return null;
}
