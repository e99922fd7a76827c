import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';

interface ListRowProps {
  icon: IconName;
  label: string;
  valueText?: string;
  trailingIcon?: IconName;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

/** A row of a settings card without its press handling, as the trigger of a `Menu`. */
export function ListRow({
  icon,
  label,
  valueText,
  trailingIcon = 'chevron-right',
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {valueText !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {valueText}
          </Text>
        )}
      </View>
      <Icon name={trailingIcon} color="textSecondary" />
    </View>
  );
}

export function ListRowButton({
  onPress,
  isDisabled,
  ...rowProps
}: ListRowProps & { onPress: () => void; isDisabled?: boolean }): ReactElement {
  const { label, valueText } = rowProps;
  return (
    <Touchable
      aria-label={valueText === undefined ? label : `${label}: ${valueText}`}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}
