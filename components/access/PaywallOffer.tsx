import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootStackParams } from '@/app/navigation/routes';
import { PaywallActions } from '@/components/access/PaywallActions';
import { PaywallBenefits } from '@/components/access/PaywallBenefits';
import { PaywallIntro } from '@/components/access/PaywallIntro';
import { PlanOptions } from '@/components/access/PlanOptions';
import { PlansPlaceholder } from '@/components/access/PlansPlaceholder';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { PlanId } from '@/constants/enums';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';
import { usePlans, useStoreActions } from '@/hooks/useAccessStore';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

/** Below this height, at a font scale of 1, the benefits would push Subscribe off the screen. */
const MIN_FULL_OFFER_HEIGHT = 760;

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  phone: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.lg, padding: SPACING.lg },
  phoneOffer: { gap: SPACING.xl },
  tablet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    gap: SPACING.xxl,
    padding: SPACING.xl,
  },
  wideTablet: { flexDirection: 'row', alignItems: 'center', maxWidth: 1040, gap: SPACING.xxxl },
  tabletOffer: { gap: SPACING.xl, padding: SPACING.xl },
});

/** The reason, the plans and the store's actions: bottom-anchored on a phone, else centred. */
export function PaywallOffer({ reason }: RootStackParams['Paywall']): ReactElement {
  const isWide = useIsWideLayout();
  const { width, height, fontScale } = useWindowDimensions();
  const isPhone = width < MAX_FORM_WIDTH;
  const isShort = height / fontScale < MIN_FULL_OFFER_HEIGHT;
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
      {isPhone ? (
        <View style={styles.phone}>
          <View style={styles.phoneOffer}>
            <View style={layoutStyles.stack}>
              <PaywallIntro reason={reason} illustrationWidth={96} />
              {!isShort && <PaywallBenefits />}
            </View>
            {planOptions}
          </View>
          {actions}
          {isShort && <PaywallBenefits />}
        </View>
      ) : (
        <View style={[styles.tablet, isWide && styles.wideTablet]}>
          <View style={[layoutStyles.stack, isWide && layoutStyles.fill]}>
            <PaywallIntro reason={reason} illustrationWidth={150} />
            <PaywallBenefits />
          </View>
          <View style={isWide && layoutStyles.fill}>
            <Card style={styles.tabletOffer}>
              {planOptions}
              {actions}
            </Card>
          </View>
        </View>
      )}
    </ScrollView>
  );
}
