import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootStackParams } from '@/app/navigation/routes';
import { PaywallActions } from '@/components/access/PaywallActions';
import { PaywallIntro } from '@/components/access/PaywallIntro';
import { PlanOptions } from '@/components/access/PlanOptions';
import { PlansPlaceholder } from '@/components/access/PlansPlaceholder';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { PlanId } from '@/constants/enums';
import { SPACING } from '@/constants/tokens';
import { usePlans, useStoreActions } from '@/hooks/useAccessStore';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'space-between' },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 960,
    gap: SPACING.xxxl,
    padding: SPACING.xl,
  },
  offer: { gap: SPACING.xl },
});

/** The reason, the plans and the store's actions: one column on a phone, two when wide. */
export function PaywallOffer({ reason }: RootStackParams['Paywall']): ReactElement {
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const { data: plans, isError, isFetching, refetch } = usePlans();
  const storeActions = useStoreActions();
  const [pickedPlanId, setPickedPlanId] = useState<PlanId | null>(null);
  const selectedPlanId = pickedPlanId ?? plans?.[0].id ?? null;
  const isUnreachable = isError && !isFetching;

  const planOptions =
    plans && selectedPlanId ? (
      <PlanOptions
        plans={plans}
        selectedPlanId={selectedPlanId}
        isDisabled={storeActions.pendingAction !== null}
        onSelect={setPickedPlanId}
      />
    ) : (
      <PlansPlaceholder isUnreachable={isUnreachable} />
    );
  const actions = (
    <PaywallActions
      storeActions={storeActions}
      selectedPlanId={selectedPlanId}
      onRetry={isUnreachable ? () => void refetch() : undefined}
    />
  );

  return (
    <ScrollView
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      alwaysBounceVertical={false}
    >
      {isWide ? (
        <View style={styles.columns}>
          <View style={layoutStyles.fill}>
            <PaywallIntro reason={reason} />
          </View>
          <View style={[layoutStyles.fill, styles.offer]}>
            {planOptions}
            {actions}
          </View>
        </View>
      ) : (
        <View style={[layoutStyles.formContent, styles.column]}>
          <View style={styles.offer}>
            <PaywallIntro reason={reason} />
            {planOptions}
          </View>
          {actions}
        </View>
      )}
    </ScrollView>
  );
}
