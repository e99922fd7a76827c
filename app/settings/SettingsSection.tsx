// SCAFFOLD
export function SettingsSection(): null {
  return null;
}
