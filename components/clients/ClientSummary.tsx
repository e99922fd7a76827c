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
  /** A line between the name and the phone. */
  remark?: string;
}

function getBadgeLabel(client: ListedClient, t: TFunction): string | null {
  if (client.hasAllergies) return t('clients.allergyBadge');
  return client.hasContraindications ? t('clients.contraindicationBadge') : null;
}

/** The accessible name of a control that contains a `ClientSummary`. */
export function describeClient({ client, remark }: ClientSummaryProps, t: TFunction): string {
  return [client.fullName, remark, client.phone ?? client.email, getBadgeLabel(client, t)]
    .filter(Boolean)
    .join(', ');
}

/** The initials, the name, the phone or else the e-mail, and the allergy badge of a row. */
export function ClientSummary({ client, remark }: ClientSummaryProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const contact = client.phone ?? client.email;
  const badgeLabel = getBadgeLabel(client, t);
  return (
    <>
      <View aria-hidden testID="client-initials" style={styles.tile}>
        <Text variant="bodyHeavy" color="primary" maxFontSizeMultiplier={1.15}>
          {getInitials(client.fullName)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{client.fullName}</Text>
          {remark !== undefined && (
            <Text variant="secondaryStrong" color="primary">
              {remark}
            </Text>
          )}
          {contact !== null && (
            <Text variant="secondary" color="textSecondary">
              {contact}
            </Text>
          )}
        </View>
        {badgeLabel !== null && <Chip label={badgeLabel} tone="error" icon="alert" />}
      </View>
    </>
  );
}
