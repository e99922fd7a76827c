import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});

export function LoadingState({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={text ?? t('common.loading')}
      />
      {text !== undefined && (
        <Text color="textSecondary" isCentered>
          {text}
        </Text>
      )}
    </View>
  );
}
