import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { Client } from '@/lib/database/schema';
import { toLocalDate } from '@/utils/localDate';

// Two columns where the pane is wide enough for them.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: '45%', minWidth: 260 },
});

/** The fields that the allergy panel does not show. Values are selectable, for copying. */
export function ClientDetails({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { birthDate, skinType, createdAt } = client;
  const fields = [
    { label: t('common.clientField.phone'), value: client.phone },
    { label: t('common.clientField.email'), value: client.email },
    { label: t('common.clientField.birthDate'), value: birthDate && formatDate(birthDate, 'long') },
    {
      label: t('common.clientField.skinType'),
      value: skinType && t(`common.skinType.${skinType}`),
    },
    { label: t('common.clientField.skinCondition'), value: client.skinCondition },
    { label: t('common.clientField.notes'), value: client.notes },
    {
      label: t('clients.detail.addedOn'),
      value: formatDate(toLocalDate(new Date(createdAt)), 'long'),
    },
  ];
  return (
    <Card style={styles.card}>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text selectable color={value === null ? 'textSecondary' : 'text'}>
            {value ?? t('clients.form.notSet')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
