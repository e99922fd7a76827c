import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import type { PlanId } from '@/constants/enums';
import { SPACING } from '@/constants/tokens';
import type { StoreActions, StoreOutcome } from '@/hooks/useAccessStore';

type UnsuccessfulOutcome = Exclude<StoreOutcome, 'subscribed'>;

interface PaywallActionsProps {
  storeActions: StoreActions;
  /** Null until the plans have loaded. */
  selectedPlanId: PlanId | null;
  /** Given while the store is unreachable. Retry then takes the place of Subscribe. */
  onRetry?: () => void;
}

const OUTCOME_TONES: Record<UnsuccessfulOutcome, Tone> = {
  cancelled: 'primary',
  nothingToRestore: 'primary',
  timedOut: 'warning',
  unreachable: 'warning',
  refused: 'error',
  saveFailed: 'error',
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  notice: { marginBottom: SPACING.xs },
});

function OutcomeNotice({ outcome }: { outcome: UnsuccessfulOutcome }): ReactElement {
  const { t } = useTranslation();
  const text = t(`access.outcome.${outcome}`);
  const tone = OUTCOME_TONES[outcome];
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={styles.notice}>
      <Notice tone={tone} icon={tone === 'primary' ? 'information' : 'alert'} text={text} />
    </View>
  );
}

export function PaywallActions({
  storeActions: { pendingAction, outcome, purchase, restore },
  selectedPlanId,
  onRetry,
}: PaywallActionsProps): ReactElement {
  const { t } = useTranslation();
  const isPurchasing = pendingAction === 'purchase';
  const isRestoring = pendingAction === 'restore';
  return (
    <View style={styles.actions}>
      {outcome !== null && outcome !== 'subscribed' && <OutcomeNotice outcome={outcome} />}
      {onRetry ? (
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      ) : (
        <Button
          label={t(isPurchasing ? 'access.purchasing' : 'access.subscribe')}
          isBusy={isPurchasing}
          isDisabled={selectedPlanId === null || isRestoring}
          onPress={() => selectedPlanId && purchase(selectedPlanId)}
        />
      )}
      <Button
        label={t('access.restore')}
        variant="plain"
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={restore}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('access.renewalTerms')}
      </Text>
    </View>
  );
}
