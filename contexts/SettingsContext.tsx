import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import { LocaleProvider } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Settings } from '@/lib/database/schema';
import { buildDefaultPreferences } from '@/lib/settings/firstLaunch';
import { loadSettings } from '@/lib/settings/settings';

const SettingsContext = createContext<Settings | null>(null);

interface AppearanceProviderProps {
  preferences: Pick<Settings, 'language' | 'currency' | 'theme'>;
  children: ReactNode;
}

function AppearanceProvider({ preferences, children }: AppearanceProviderProps): ReactElement {
  return (
    <LocaleProvider language={preferences.language} currency={preferences.currency}>
      <ThemeProvider themeName={preferences.theme}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}

/** The language and theme of a first launch, for screens that have no database. */
export function DefaultAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const preferences = buildDefaultPreferences(useServices().device.getLocale());
  return <AppearanceProvider preferences={preferences}>{children}</AppearanceProvider>;
}

export function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: Settings;
  children: ReactNode;
}): ReactElement {
  const workspace = useWorkspace();
  const { data: settings } = useQuery({
    queryKey: ['settings'],
    queryFn: () => loadSettings(workspace),
    meta: { topics: ['settings'] },
    initialData: initialSettings,
  });
  return (
    <SettingsContext value={settings}>
      <AppearanceProvider preferences={settings}>{children}</AppearanceProvider>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
