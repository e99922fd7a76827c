import type { ReactElement } from 'react';

import { IncomeScreen } from '@/app/income/IncomeScreen';
import { SECTION_SCREEN_OPTIONS, SectionStack } from '@/app/navigation/sectionStack';

export function IncomeSection(): ReactElement {
  return (
    <SectionStack.Navigator screenOptions={SECTION_SCREEN_OPTIONS}>
      <SectionStack.Screen name="Home" component={IncomeScreen} />
    </SectionStack.Navigator>
  );
}
