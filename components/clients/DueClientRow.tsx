import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientSummary, describeClient } from '@/components/clients/ClientSummary';
import { useRowStyles } from '@/components/clients/rowStyles';
import { useRecordDateFormatter } from '@/components/clients/useRecordDateFormatter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/hooks/useClock';
import type { DueClient } from '@/lib/clients/dueClients';

interface DueClientRowProps {
  client: DueClient;
  isSelected: boolean;
  onPress: (clientId: string) => void;
  onBook: (client: DueClient) => void;
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });

export function DueClientRow({
  client,
  isSelected,
  onPress,
  onBook,
}: DueClientRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const formatRecordDate = useRecordDateFormatter();
  const today = useToday();
  const summary = { client, lines: [client.phone ?? client.email] };
  return (
    <Card variant={isSelected ? 'selected' : 'plain'} style={[styles.card, rowStyles.spaced]}>
      <Touchable
        aria-label={describeClient(summary, t)}
        onPress={() => onPress(client.id)}
        style={rowStyles.row}
      >
        <ClientSummary {...summary} />
      </Touchable>
      <View style={layoutStyles.row}>
        <View accessible style={layoutStyles.fill}>
          <Text variant="secondaryStrong">{client.procedure.name}</Text>
          <View style={layoutStyles.row}>
            <Icon name="calendar-refresh" size={16} color="warning" />
            <Text variant="secondary" color="warning" style={layoutStyles.fill}>
              {client.dueDate === today
                ? t('clients.due.today')
                : t('clients.due.since', { date: formatRecordDate(client.dueDate) })}
            </Text>
          </View>
        </View>
        <Button
          variant="outlined"
          size="compact"
          label={t('clients.due.book')}
          accessibilityLabel={t('clients.due.bookClient', { name: client.fullName })}
          onPress={() => onBook(client)}
        />
      </View>
    </Card>
  );
}
