// SCAFFOLD
export function ClientEditScreen(): null {
  return null;
}
