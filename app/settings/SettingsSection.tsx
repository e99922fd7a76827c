import type { ReactElement } from 'react';

import { SECTION_SCREEN_OPTIONS, SectionStack } from '@/app/navigation/sectionStack';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';

export function SettingsSection(): ReactElement {
  return (
    <SectionStack.Navigator screenOptions={SECTION_SCREEN_OPTIONS}>
      <SectionStack.Screen name="Home" component={SettingsScreen} />
      <SectionStack.Screen name="About" component={AboutScreen} />
    </SectionStack.Navigator>
  );
}
