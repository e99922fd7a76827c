import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

import type { DetailRoute, SectionStackParams } from '@/app/navigation/routes';

/** Provided only around a list pane of the wide layout, where it replaces the detail pane. */
export const ReplaceDetailContext = createContext<((route: DetailRoute) => void) | null>(null);
export const SelectedDetailContext = createContext<DetailRoute | null>(null);
/** True for the screens of a stack that has a list pane beside it. */
export const HasListPaneContext = createContext(false);

/** Returns a stable function that opens a record: beside a list pane, or above the current screen. */
export function useOpenDetail(): (route: DetailRoute) => void {
  const navigation = useNavigation<NavigationProp<SectionStackParams>>();
  const replaceDetail = use(ReplaceDetailContext);
  const pushDetail = useCallback(
    (route: DetailRoute) => {
      // The second tap of a double tap arrives when the screen has already lost focus.
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(route.name, route.params));
    },
    [navigation],
  );
  return replaceDetail ?? pushDetail;
}

/** The record that is open beside this list pane; null in the narrow layout. */
export function useSelectedDetail(): DetailRoute | null {
  return use(SelectedDetailContext);
}
