import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ProcedureIncome } from '@/lib/income/incomeReport';

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  card: { gap: SPACING.md },
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  total: { marginLeft: 'auto' },
  track: { flexDirection: 'row', height: SPACING.sm, backgroundColor: colors.surfaceVariant },
  bar: { backgroundColor: colors.secondary },
}));

export function ProcedureBreakdown({
  procedures,
}: {
  procedures: ProcedureIncome[];
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormats();
  // At least 1, because every visit of a period can be free.
  const maxTotalMinor = Math.max(1, ...procedures.map(({ totalMinor }) => totalMinor));

  return (
    <View style={styles.section}>
      <Text variant="label" color="textSecondary" role="heading">
        {t('income.byProcedure')}
      </Text>
      <Card role="list" style={styles.card}>
        {procedures.map(({ procedureId, name, visitCount, totalMinor }) => (
          <View
            key={procedureId}
            accessible
            role="listitem"
            aria-label={`${name}, ${t('common.visitCount', { count: visitCount })}, ${formatMoney(totalMinor)}`}
            style={styles.row}
          >
            <View style={styles.texts}>
              <Text variant="bodyStrong" style={styles.name}>
                {`${name} `}
                <Text variant="secondary" color="textSecondary">
                  {`×\u00A0${formatNumber(visitCount)}`}
                </Text>
              </Text>
              <Text variant="bodyHeavy" isTabular style={styles.total}>
                {formatMoney(totalMinor)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * totalMinor) / maxTotalMinor}%` }]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
