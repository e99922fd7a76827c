// SCAFFOLD
export function ClientsSection(): null {
  return null;
}
