import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import { THOUSANDTHS_PER_UNIT } from '@/lib/faceMaps/markSchema';
import type { ProductTotal } from '@/lib/faceMaps/productTotals';

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  amounts: { alignItems: 'flex-end' },
});

function ProductTotalRow({ total }: { total: ProductTotal }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { formatAmount, formatMarkCount } = useFaceMapLabels();
  const { product, lotNumber, markCount, amounts } = total;
  const lotPrefix = lotNumber === null ? '' : `${t('faceMaps.lot', { lotNumber })} · `;
  return (
    <View accessible style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{product ?? t('faceMaps.unnamedProduct')}</Text>
        <Text variant="secondary" color="textSecondary">
          {lotPrefix + formatMarkCount(markCount)}
        </Text>
      </View>
      <View style={styles.amounts}>
        {amounts.map(({ unit, thousandths }) => (
          <Text key={unit} variant="value" isTabular>
            {formatAmount(formatNumber(thousandths / THOUSANDTHS_PER_UNIT), unit)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ProductTotals({ totals }: { totals: ProductTotal[] }): ReactElement | null {
  const { t } = useTranslation();
  if (totals.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary" role="heading">
        {t('faceMaps.productsUsed')}
      </Text>
      {totals.map((total) => (
        <ProductTotalRow key={total.key} total={total} />
      ))}
    </Card>
  );
}
