import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClientsSection } from '@/app/clients/ClientsSection';
import { IncomeSection } from '@/app/income/IncomeSection';
import type { SectionTabParams } from '@/app/navigation/routes';
import { SectionTabBar } from '@/app/navigation/SectionTabBar';
import { ProceduresSection } from '@/app/procedures/ProceduresSection';
import { ScheduleSection } from '@/app/schedule/ScheduleSection';
import { SettingsSection } from '@/app/settings/SettingsSection';
import { DeferredThemeProvider } from '@/contexts/ThemeContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

const Tabs = createBottomTabNavigator<SectionTabParams>();

function SectionScene({ children }: { children: ReactNode }): ReactElement {
  return <DeferredThemeProvider isHidden={!useIsFocused()}>{children}</DeferredThemeProvider>;
}

export function SectionTabs(): ReactElement {
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={(props) => <SectionTabBar {...props} />}
      screenLayout={({ children }) => <SectionScene>{children}</SectionScene>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'top',
        // The tab bar covers one safe-area edge and the scene covers the others.
        sceneStyle: {
          paddingTop: isWide ? insets.top : 0,
          paddingLeft: isWide ? 0 : insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      }}
    >
      <Tabs.Screen name="Schedule" component={ScheduleSection} />
      <Tabs.Screen name="Clients" component={ClientsSection} />
      <Tabs.Screen name="Procedures" component={ProceduresSection} />
      <Tabs.Screen name="Income" component={IncomeSection} />
      <Tabs.Screen name="Settings" component={SettingsSection} />
    </Tabs.Navigator>
  );
}
