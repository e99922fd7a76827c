import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

const styles = StyleSheet.create({
  // As tall as the two plan options, so that nothing moves when they replace it.
  card: { minHeight: 128, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  loadingCard: { padding: 0 },
});

/** Takes the place of the plans while they load or the store is unreachable. */
export function PlansPlaceholder({ isUnreachable }: { isUnreachable: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isUnreachable) {
    return (
      <Card style={[styles.card, styles.loadingCard]}>
        <LoadingState text={t('access.loadingPlans')} />
      </Card>
    );
  }
  return (
    <Card role="alert" style={styles.card}>
      <Icon name="cloud-off-outline" size={28} color="warning" />
      <Text variant="bodyStrong" isCentered>
        {t('access.unreachableTitle')}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('access.unreachableText')}
      </Text>
    </Card>
  );
}
