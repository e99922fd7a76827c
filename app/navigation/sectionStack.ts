import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { SectionStackParams } from '@/app/navigation/routes';

export const SectionStack = createNativeStackNavigator<SectionStackParams>();

/** Screens draw their own header with `DetailHeader` or `SectionTitle`. */
export const SECTION_SCREEN_OPTIONS = { headerShown: false };
