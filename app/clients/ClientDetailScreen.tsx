// SCAFFOLD
export function ClientDetailScreen(): null {
  return null;
}
