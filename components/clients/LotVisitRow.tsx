import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientSummary, describeClient } from '@/components/clients/ClientSummary';
import { useRowStyles } from '@/components/clients/rowStyles';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import type { LotVisit } from '@/lib/clients/lotSearch';

interface LotVisitRowProps {
  visit: LotVisit;
  isSelected: boolean;
  onPress: (visitId: string) => void;
}

export function LotVisitRow({ visit, isSelected, onPress }: LotVisitRowProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { visitId, client, procedureName, startAt, product } = visit;
  const dateAndProduct = [formatDate(startAt, 'medium'), product].filter(Boolean).join(' · ');
  return (
    <TouchableCard
      variant={isSelected ? 'selected' : 'plain'}
      aria-label={[describeClient({ client }, t), procedureName, dateAndProduct].join(', ')}
      onPress={() => onPress(visitId)}
      style={[styles.sections, styles.spaced]}
    >
      <View style={styles.row}>
        <ClientSummary client={client} />
      </View>
      <View style={styles.footer}>
        <Text variant="secondaryStrong">{procedureName}</Text>
        <Text variant="secondary" color="textSecondary">
          {dateAndProduct}
        </Text>
      </View>
    </TouchableCard>
  );
}
