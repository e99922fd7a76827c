import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

/** The heading of a group of rows. */
export function ListHeading({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={[layoutStyles.row, styles.heading]}>
      <Icon name={icon} size={18} />
      <Text variant="label" color="textSecondary" role="heading" style={layoutStyles.fill}>
        {text}
      </Text>
    </View>
  );
}
