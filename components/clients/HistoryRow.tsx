import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRowStyles } from '@/components/clients/rowStyles';
import { useRecordDateFormatter } from '@/components/clients/useRecordDateFormatter';
import { FaceMapThumbnail } from '@/components/faceMaps/FaceMapThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { StatusChip } from '@/components/visits/StatusChip';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { HistoryVisit } from '@/lib/clients/clientHistory';

const THUMBNAIL_WIDTH = 54;

const styles = StyleSheet.create({ card: { padding: SPACING.sm, paddingRight: SPACING.md } });

export function HistoryRow({
  visit,
  onPress,
}: {
  visit: HistoryVisit;
  onPress: (visitId: string) => void;
}): ReactElement {
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const formatRecordDate = useRecordDateFormatter();
  const { id, procedureName, startAt, priceMinor, status, marks } = visit;
  const dateAndPrice = `${formatRecordDate(startAt)} · ${formatMoney(priceMinor)}`;
  const labelParts = [procedureName, dateAndPrice, t(`common.status.${status}`)];
  if (marks.length > 0) labelParts.push(t('clients.detail.markCount', { count: marks.length }));

  return (
    <TouchableCard
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(id)}
      style={[rowStyles.row, rowStyles.spaced, styles.card]}
    >
      <FaceMapThumbnail marks={marks} width={THUMBNAIL_WIDTH} />
      <View style={rowStyles.body}>
        <View style={rowStyles.texts}>
          <Text variant="bodyStrong">{procedureName}</Text>
          <Text variant="secondary" color="textSecondary">
            {dateAndPrice}
          </Text>
        </View>
        <StatusChip status={status} />
      </View>
    </TouchableCard>
  );
}
