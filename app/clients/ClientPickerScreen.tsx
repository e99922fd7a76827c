// SCAFFOLD
export function ClientPickerScreen(): null {
  return null;
}
