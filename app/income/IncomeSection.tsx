// SCAFFOLD
export function IncomeSection(): null {
  return null;
}
