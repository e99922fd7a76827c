import type { ComponentType, ReactElement } from 'react';

import type { LocalDate, LocalTime, WeekdayIndex } from '@/utils/localDate';

export interface MenuItem {
  id: string;
  title: string;
  /** Set on every item of a single-choice menu, and on none of an action menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface MenuProps {
  accessibilityLabel: string;
  items: MenuItem[];
  isDark: boolean;
  onSelect: (itemId: string) => void;
  /** The trigger. It must not be pressable, because the menu consumes its touches. */
  children: ReactElement;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  maximumDate?: LocalDate;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  localeTag: string;
  uses24HourClock: boolean;
  firstWeekday: WeekdayIndex;
  isDark: boolean;
  onConfirm: (value: LocalDate | LocalTime) => void;
  onCancel: () => void;
  /** The app's themed dialog, for a platform whose picker is an inline view. */
  DialogFrame: ComponentType<{
    title: string;
    onConfirm: () => void;
    onCancel: () => void;
    children: ReactElement;
  }>;
}

export interface NativeControls {
  Menu: ComponentType<MenuProps>;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
