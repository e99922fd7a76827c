import type { ReactElement } from 'react';

import { SECTION_SCREEN_OPTIONS, SectionStack } from '@/app/navigation/sectionStack';
import { ArchivedProceduresScreen } from '@/app/procedures/ArchivedProceduresScreen';
import { ProceduresScreen } from '@/app/procedures/ProceduresScreen';

export function ProceduresSection(): ReactElement {
  return (
    <SectionStack.Navigator screenOptions={SECTION_SCREEN_OPTIONS}>
      <SectionStack.Screen name="Home" component={ProceduresScreen} />
      <SectionStack.Screen name="ArchivedProcedures" component={ArchivedProceduresScreen} />
    </SectionStack.Navigator>
  );
}
