import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowStyles } from '@/components/clients/rowStyles';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { ListedClient } from '@/lib/clients/clientList';
import { getInitials } from '@/utils/text';

export interface ClientSummaryProps {
  client: ListedClient;
  /** Lines under the name. Null entries are omitted. */
  lines: (string | null)[];
}

function getBadgeLabel(client: ListedClient, t: TFunction): string | null {
  if (client.hasAllergies) return t('clients.allergyBadge');
  return client.hasContraindications ? t('clients.contraindicationBadge') : null;
}

/** The accessible name of a control that contains a `ClientSummary`. */
export function describeClient({ client, lines }: ClientSummaryProps, t: TFunction): string {
  return [client.fullName, ...lines, getBadgeLabel(client, t)].filter(Boolean).join(', ');
}

/** The initials, name, lines and allergy badge of a row. */
export function ClientSummary({ client, lines }: ClientSummaryProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const badgeLabel = getBadgeLabel(client, t);
  return (
    <>
      <View aria-hidden style={styles.tile}>
        <Text variant="bodyHeavy" color="primary" maxFontSizeMultiplier={1.15}>
          {getInitials(client.fullName)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{client.fullName}</Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="secondary" color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
        {badgeLabel !== null && <Chip label={badgeLabel} tone="error" icon="alert" />}
      </View>
    </>
  );
}
