import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

interface ProgressViewProps {
  icon: IconName;
  title: string;
  stepLabels?: string[];
  stepIndex?: number;
}

const STEP_APPEARANCES = {
  finished: { icon: 'checkbox-marked', iconColor: 'success', variant: 'body', color: 'text' },
  current: { icon: 'arrow-right-box', iconColor: 'primary', variant: 'bodyStrong', color: 'text' },
  waiting: {
    icon: 'checkbox-blank-outline',
    iconColor: 'textSecondary',
    variant: 'body',
    color: 'textSecondary',
  },
} as const;

const styles = StyleSheet.create({
  column: { width: 300, maxWidth: '100%', gap: SPACING.md },
});

function selectStepState(index: number, currentIndex: number): keyof typeof STEP_APPEARANCES {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'finished' : 'waiting';
}

/** The bar is indeterminate because the zip library's progress is unreliable on Android. */
export function ProgressView({
  icon,
  title,
  stepLabels = [],
  stepIndex = 0,
}: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} title={title} text={t('backup.keepOpen')}>
      <View style={styles.column}>
        <ProgressBar accessibilityLabel={stepLabels[stepIndex] ?? title} />
        {stepLabels.map((label, index) => {
          const appearance = STEP_APPEARANCES[selectStepState(index, stepIndex)];
          return (
            <View key={label} style={layoutStyles.row}>
              <Icon name={appearance.icon} color={appearance.iconColor} />
              <Text variant={appearance.variant} color={appearance.color} style={layoutStyles.fill}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </EmptyState>
  );
}
