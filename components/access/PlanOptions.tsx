import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { PlanId } from '@/constants/enums';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import type { Plan } from '@/platform/billing';

interface PlanOptionsProps {
  plans: readonly Plan[];
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 58 },
  // The padding gives way to the heavier border, so that the text stays in place.
  selectedOption: {
    borderWidth: BORDER_WIDTHS.heavy,
    padding: SPACING.md - (BORDER_WIDTHS.heavy - BORDER_WIDTHS.regular),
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

export function PlanOptions({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('access.plans')} style={layoutStyles.stack}>
      {plans.map(({ id, formattedPrice }) => {
        const isSelected = id === selectedPlanId;
        const planName = t(`access.plan.${id}`);
        const period = t(`access.planPeriod.${id}`);
        return (
          <TouchableCard
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${planName}, ${formattedPrice} ${period}`}
            variant={isSelected ? 'selected' : 'plain'}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <View style={styles.texts}>
              <Text variant="value">{planName}</Text>
              <Text variant="secondary" color="textSecondary">
                <Text variant="value">{formattedPrice}</Text> {period}
              </Text>
            </View>
          </TouchableCard>
        );
      })}
    </View>
  );
}
