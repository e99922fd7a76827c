import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueClientRow } from '@/components/clients/DueClientRow';
import { RecordList } from '@/components/clients/RecordList';
import { useClientSelection } from '@/components/clients/useClientSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useDueClients } from '@/hooks/useClients';
import { useToday } from '@/hooks/useClock';
import { useWriteGuard } from '@/hooks/useWrite';
import type { DueClient } from '@/lib/clients/dueClients';

export function DueClientList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const today = useToday();
  const { selectedId, openClient } = useClientSelection();
  const query = useDueClients();

  function bookClient({ id, procedure }: DueClient): void {
    const procedureId = procedure.archived ? undefined : procedure.id;
    guardWrite(() => navigation.navigate('VisitEdit', { clientId: id, procedureId, date: today }));
  }

  return (
    <QueryView query={query}>
      {(dueClients) => (
        <RecordList
          data={dueClients}
          keyExtractor={(client) => client.id}
          renderItem={({ item }) => (
            <DueClientRow
              client={item}
              isSelected={item.id === selectedId}
              onPress={openClient}
              onBook={bookClient}
            />
          )}
          onEndReached={query.loadNextPage}
          ListEmptyComponent={
            <EmptyState
              isInline
              icon="calendar-check"
              title={t('clients.due.emptyTitle')}
              text={t('clients.due.emptyText')}
            />
          }
        />
      )}
    </QueryView>
  );
}
