import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

const styles = StyleSheet.create({ detail: { maxWidth: 360 } });

/** A library's own message, for a support request. */
export function ErrorDetail({ detail }: { detail: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      selectable
      numberOfLines={3}
      style={styles.detail}
    >
      {detail}
    </Text>
  );
}
