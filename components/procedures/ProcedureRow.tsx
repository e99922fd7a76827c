import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { Procedure } from '@/lib/database/schema';

interface ProcedureRowProps {
  procedure: Procedure;
  onPress: (procedure: Procedure) => void;
  /** A control at the trailing edge, outside the pressable area. */
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, padding: SPACING.md },
  beforeTrailing: { paddingRight: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { marginLeft: 'auto' },
});

export function ProcedureRow({ procedure, onPress, trailing }: ProcedureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { name, durationMin, priceMinor, repeatDays } = procedure;
  const priceText = formatMoney(priceMinor);
  const timingTexts = [t('common.minutes', { minutes: durationMin })];
  if (repeatDays !== null) timingTexts.push(t('procedures.repeatDays', { count: repeatDays }));

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, ...timingTexts, priceText].join(', ')}
        onPress={() => onPress(procedure)}
        style={[styles.content, trailing !== undefined && styles.beforeTrailing]}
      >
        <Text variant="bodyStrong">{name}</Text>
        <View style={styles.details}>
          <Text variant="secondary" color="textSecondary">
            {timingTexts.join(' · ')}
          </Text>
          <Text variant="bodyHeavy" isTabular style={styles.price}>
            {priceText}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}
