import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ClientSummary,
  describeClient,
  type ClientSummaryProps,
} from '@/components/clients/ClientSummary';
import { useRowStyles } from '@/components/clients/rowStyles';
import { TouchableCard } from '@/components/ui/Card';

interface ClientRowProps extends Pick<ClientSummaryProps, 'client'> {
  /** Defaults to the phone, or else the e-mail. */
  lines?: ClientSummaryProps['lines'];
  isSelected?: boolean;
  onPress: (clientId: string) => void;
}

export function ClientRow({
  client,
  lines,
  isSelected = false,
  onPress,
}: ClientRowProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  const summary = { client, lines: lines ?? [client.phone ?? client.email] };
  return (
    <TouchableCard
      variant={isSelected ? 'selected' : 'plain'}
      aria-label={describeClient(summary, t)}
      onPress={() => onPress(client.id)}
      style={[styles.row, styles.spaced]}
    >
      <ClientSummary {...summary} />
    </TouchableCard>
  );
}
