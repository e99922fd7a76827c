import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow } from '@/components/clients/ClientRow';
import { ListHeading } from '@/components/clients/ListHeading';
import { LotVisitRow } from '@/components/clients/LotVisitRow';
import { RecordList } from '@/components/clients/RecordList';
import { useClientSelection } from '@/components/clients/useClientSelection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { FAB_CLEARANCE } from '@/constants/tokens';
import { useClientList, useLotVisits } from '@/hooks/useClients';
import type { ListedClient } from '@/lib/clients/clientList';
import type { LotVisit } from '@/lib/clients/lotSearch';

type ListItem =
  | { type: 'lotHeading'; id: string; lotNumber: string; clientCount: number }
  | { type: 'lotVisit'; id: string; visit: LotVisit }
  | { type: 'clientHeading'; id: string }
  | { type: 'client'; id: string; client: ListedClient };

/** Visits with the searched lot come first. Headings appear only when there are such visits. */
function buildListItems(lotVisits: LotVisit[], clients: ListedClient[]): ListItem[] {
  const clientItems = clients.map((client): ListItem => ({
    type: 'client',
    id: client.id,
    client,
  }));
  const [firstVisit] = lotVisits;
  if (!firstVisit) return clientItems;

  const clientCount = new Set(lotVisits.map(({ client }) => client.id)).size;
  const lotItems: ListItem[] = [
    { type: 'lotHeading', id: 'lotHeading', lotNumber: firstVisit.lotNumber, clientCount },
    ...lotVisits.map((visit): ListItem => ({ type: 'lotVisit', id: visit.visitId, visit })),
  ];
  if (clients.length === 0) return lotItems;
  return [...lotItems, { type: 'clientHeading', id: 'clientHeading' }, ...clientItems];
}

interface ClientSearchListProps {
  /** Empty for all clients. */
  searchText: string;
  onAddClient: () => void;
}

export function ClientSearchList({ searchText, onAddClient }: ClientSearchListProps): ReactElement {
  const { t } = useTranslation();
  const { selectedId, openClient, openVisit } = useClientSelection();
  const clientQuery = useClientList(searchText);
  const lotQuery = useLotVisits(searchText);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const isSelected = item.id === selectedId;
    switch (item.type) {
      case 'client':
        return <ClientRow client={item.client} isSelected={isSelected} onPress={openClient} />;
      case 'clientHeading':
        return <ListHeading icon="account-search" text={t('clients.lot.otherMatches')} />;
      case 'lotHeading': {
        const title = t('clients.lot.title', { lotNumber: item.lotNumber });
        const countText = t('common.clientCount', { count: item.clientCount });
        return <ListHeading icon="barcode" text={`${title} · ${countText}`} />;
      }
      case 'lotVisit':
        return <LotVisitRow visit={item.visit} isSelected={isSelected} onPress={openVisit} />;
    }
  }

  const noResults = (
    <EmptyState
      isInline
      icon="account-search"
      title={t('clients.noResultsTitle')}
      text={t('clients.noResultsText')}
    >
      <Button
        variant="outlined"
        icon="plus"
        label={t('clients.form.newTitle')}
        onPress={onAddClient}
      />
    </EmptyState>
  );

  return (
    <QueryView query={clientQuery}>
      {(clients) => (
        <QueryView query={lotQuery}>
          {(lotVisits) => (
            <RecordList
              data={buildListItems(lotVisits, clients)}
              keyExtractor={(item) => item.id}
              getItemType={(item) => item.type}
              renderItem={renderItem}
              onEndReached={clientQuery.loadNextPage}
              scrollResetKey={searchText}
              bottomPadding={FAB_CLEARANCE}
              ListEmptyComponent={searchText === '' ? null : noResults}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
