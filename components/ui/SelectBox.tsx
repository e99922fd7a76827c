import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';

interface SelectBoxProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  isLocked?: boolean;
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: SPACING.sm } });

/** The appearance of a select without its press handling, as the trigger of a `Menu`. */
export function SelectBox({
  valueText,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  isLocked,
}: SelectBoxProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <View
      style={[inputStyles.box, isInvalid && inputStyles.invalid, isLocked && inputStyles.locked]}
    >
      <Text color={valueText === null ? 'textSecondary' : 'text'} style={styles.text}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={isLocked ? 'lock-outline' : icon} size={22} color="textSecondary" />
    </View>
  );
}

/** A select that opens a screen or a dialog. Its accessible name is "label: value". */
export function SelectButton({
  label,
  onPress,
  ...boxProps
}: SelectBoxProps & { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${boxProps.valueText ?? boxProps.placeholder ?? ''}`}
      onPress={onPress}
    >
      <SelectBox {...boxProps} />
    </Touchable>
  );
}
