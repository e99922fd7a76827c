import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientSummary, describeClient } from '@/components/clients/ClientSummary';
import { useRowStyles } from '@/components/clients/rowStyles';
import { useRecordDateFormatter } from '@/components/clients/useRecordDateFormatter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import type { DueClient } from '@/lib/clients/dueClients';

interface DueClientRowProps {
  client: DueClient;
  isSelected: boolean;
  onPress: (clientId: string) => void;
  onBook: (client: DueClient) => void;
}

export function DueClientRow({
  client,
  isSelected,
  onPress,
  onBook,
}: DueClientRowProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const formatRecordDate = useRecordDateFormatter();
  const today = useToday();
  return (
    <Card variant={isSelected ? 'selected' : 'plain'} style={[styles.sections, styles.spaced]}>
      <Touchable
        aria-label={describeClient({ client }, t)}
        onPress={() => onPress(client.id)}
        style={styles.row}
      >
        <ClientSummary client={client} />
      </Touchable>
      <View style={[layoutStyles.row, styles.footer]}>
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
