import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/palettes';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { shortenText } from '@/lib/clientImport/cellValues';
import type { ClientRow, RejectedRow } from '@/lib/clientImport/review';
import { formatWarning } from '@/lib/clientImport/warnings';
import type { ClientValues } from '@/lib/clients/clientSchema';
import { cleanLine } from '@/utils/text';

interface Remark {
  icon: IconName;
  color: ColorName;
  text: string;
}

const MAX_REJECTED_TEXT_LENGTH = 160;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  contact: { flexShrink: 1 },
  remark: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
});

function formatAlerts({ allergies, contraindications }: ClientValues): string {
  const allergyTexts = allergies.map(({ substance, details }) =>
    details === null ? substance : `${substance} – ${details}`,
  );
  return [...allergyTexts, contraindications].filter(Boolean).join(' · ');
}

function listRemarks(row: ClientRow, t: TFunction): Remark[] {
  const remarks: Remark[] = [];
  if (row.status === 'duplicate') {
    const { rowNumber, fullName } = row.original;
    const text =
      rowNumber === undefined
        ? t('clientImport.duplicateOfClient', { name: fullName })
        : t('clientImport.duplicateOfRow', { rowNumber });
    remarks.push({ icon: 'account-multiple', color: 'textSecondary', text });
  }
  const alertText =
    row.status === 'duplicate' && row.missingAlerts.length > 0
      ? t('clientImport.missingAlerts', { alerts: row.missingAlerts.join(', ') })
      : formatAlerts(row.values);
  if (alertText !== '') remarks.push({ icon: 'alert', color: 'error', text: alertText });
  for (const warning of row.warnings) {
    remarks.push({ icon: 'information', color: 'warning', text: formatWarning(warning, t) });
  }
  return remarks;
}

interface ClientRowCardProps {
  row: ClientRow;
  /** "Row 7" or "Contact 7". */
  positionText: string;
  isSelected: boolean;
  onChange: (rowNumbers: number[], isSelected: boolean) => void;
}

export const ClientRowCard = memo(function ClientRowCard({
  row,
  positionText,
  isSelected,
  onChange,
}: ClientRowCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { fullName, phone, email, birthDate } = row.values;
  const contactTexts = [phone, email, birthDate && formatDate(birthDate, 'medium')].filter(Boolean);
  const remarks = listRemarks(row, t);
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[
        fullName,
        ...contactTexts,
        ...remarks.map(({ text }) => text),
        positionText,
      ].join(', ')}
      onPress={() => onChange([row.rowNumber], !isSelected)}
      style={styles.card}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={layoutStyles.fill}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.name}>
            {fullName}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {positionText}
          </Text>
        </View>
        <View style={styles.contacts}>
          {contactTexts.map((text) => (
            <Text key={text} variant="secondary" color="textSecondary" style={styles.contact}>
              {text}
            </Text>
          ))}
        </View>
        {remarks.map(({ icon, color, text }, index) => (
          <View key={index} style={styles.remark}>
            <Icon name={icon} size={18} color={color} />
            <Text
              variant={color === 'error' ? 'secondaryStrong' : 'secondary'}
              color={color}
              style={layoutStyles.fill}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
    </TouchableCard>
  );
});

export function RejectedRowCard({
  row,
  positionText,
}: {
  row: RejectedRow;
  positionText: string;
}): ReactElement {
  const cellText = shortenText(cleanLine(row.cells.join(' · ')), MAX_REJECTED_TEXT_LENGTH);
  return (
    <Card accessible style={styles.card}>
      <Icon name="account-off" color="textSecondary" />
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{positionText}</Text>
        {cellText !== '' && (
          <Text variant="secondary" color="textSecondary">
            {cellText}
          </Text>
        )}
      </View>
    </Card>
  );
}
