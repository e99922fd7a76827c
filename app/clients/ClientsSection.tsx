import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailStack } from '@/app/navigation/ListDetailStack';
import { ClientListPane, type ClientFilter } from '@/components/clients/ClientListPane';
import { EmptyState } from '@/components/ui/EmptyState';

export function ClientsSection(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ClientFilter>('all');
  return (
    <ListDetailStack
      list={
        <ClientListPane
          searchText={searchText}
          onSearchTextChange={setSearchText}
          filter={filter}
          onFilterChange={setFilter}
        />
      }
      emptyDetail={
        <EmptyState
          icon="card-account-details-outline"
          title={t('clients.noSelectionTitle')}
          text={t('clients.noSelectionText')}
        />
      }
    />
  );
}
