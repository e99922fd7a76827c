import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  /** Not called when the current value is selected again. */
  onChange: (value: Value) => void;
}

/** A settings row that opens a single-choice native menu. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  formatOption,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const valueText = formatOption(value);
  return (
    <Menu
      accessibilityLabel={`${label}: ${valueText}`}
      actions={options.map((option) => ({
        title: formatOption(option),
        isSelected: option === value,
        onSelect: () => {
          if (option !== value) onChange(option);
        },
      }))}
    >
      <ListRow icon={icon} label={label} valueText={valueText} />
    </Menu>
  );
}
