import { MenuView, type MenuAction } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MenuItem, MenuProps } from '@/platform/controls';

function toMenuAction({ id, title, isSelected, isDestructive }: MenuItem): MenuAction {
  const action: MenuAction = { id, title, attributes: { destructive: isDestructive ?? false } };
  // Android draws a checkbox for any item that has a state, so an action menu has none.
  return isSelected === undefined ? action : { ...action, state: isSelected ? 'on' : 'off' };
}

export function Menu({
  accessibilityLabel,
  items,
  isDark,
  onSelect,
  children,
}: MenuProps): ReactElement {
  return (
    <MenuView
      actions={items.map(toMenuAction)}
      themeVariant={isDark ? 'dark' : 'light'}
      isAnchoredToRight
      onPressAction={({ nativeEvent }) => onSelect(nativeEvent.event)}
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
