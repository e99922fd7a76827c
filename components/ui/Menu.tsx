import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { MenuItem } from '@/platform/controls';

export interface MenuAction extends Omit<MenuItem, 'id'> {
  onSelect: () => void;
}

interface MenuProps {
  accessibilityLabel: string;
  actions: MenuAction[];
  /** The trigger, such as an `IconBox` or a `SelectBox`. It must not be pressable. */
  children: ReactElement;
}

/** The platform's native menu, for short lists and card actions. */
export function Menu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
  const { Menu: NativeMenu } = useServices().controls;
  const { isDark } = useTheme();
  return (
    <NativeMenu
      accessibilityLabel={accessibilityLabel}
      isDark={isDark}
      items={actions.map(({ title, isSelected, isDestructive }, index) => ({
        id: String(index),
        title,
        isSelected,
        isDestructive,
      }))}
      onSelect={(itemId) => actions[Number(itemId)]?.onSelect()}
    >
      {children}
    </NativeMenu>
  );
}
