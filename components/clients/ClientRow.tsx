import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ClientSummary,
  describeClient,
  type ClientSummaryProps,
} from '@/components/clients/ClientSummary';
import { useRowStyles } from '@/components/clients/rowStyles';
import { TouchableCard } from '@/components/ui/Card';

interface ClientRowProps extends ClientSummaryProps {
  isSelected?: boolean;
  onPress: (clientId: string) => void;
}

export function ClientRow({
  client,
  remark,
  isSelected = false,
  onPress,
}: ClientRowProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation();
  return (
    <TouchableCard
      variant={isSelected ? 'selected' : 'plain'}
      aria-label={describeClient({ client, remark }, t)}
      onPress={() => onPress(client.id)}
      style={[styles.row, styles.spaced]}
    >
      <ClientSummary client={client} remark={remark} />
    </TouchableCard>
  );
}
