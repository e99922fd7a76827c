import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BirthdayList } from '@/components/clients/BirthdayList';
import { ClientSearchList } from '@/components/clients/ClientSearchList';
import { DueClientList } from '@/components/clients/DueClientList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchInput } from '@/components/ui/SearchInput';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useClientCount } from '@/hooks/useClients';
import { useWriteGuard } from '@/hooks/useWrite';

const CLIENT_FILTERS = ['all', 'due', 'birthdays'] as const;
export type ClientFilter = (typeof CLIENT_FILTERS)[number];

interface ClientListPaneProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  filter: ClientFilter;
  onFilterChange: (filter: ClientFilter) => void;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  count: { marginRight: SPACING.sm },
});

export function ClientListPane({
  searchText,
  onSearchTextChange,
  filter,
  onFilterChange,
}: ClientListPaneProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  // A failed read is reported, with a retry, by the list under the header.
  const { data: clientCount } = useClientCount();
  // A search always covers every client, so that a filter never hides the one who is looked for.
  const isSearching = searchText.trim() !== '';
  const activeFilter = isSearching ? 'all' : filter;

  function openClientForm(params: { searchText?: string }): void {
    guardWrite(() => navigation.navigate('ClientEdit', params), { addedClientCount: 1 });
  }

  function openImport(): void {
    guardWrite(() => navigation.navigate('ClientImport'));
  }

  if (clientCount === 0) {
    return (
      <View style={layoutStyles.fill}>
        <View style={[layoutStyles.screenContent, styles.header]}>
          <SectionTitle title={t('sections.Clients')} />
        </View>
        <EmptyState
          icon="account-group"
          title={t('clients.emptyTitle')}
          text={t('clients.emptyText')}
        >
          <Button icon="plus" label={t('clients.addFirst')} onPress={() => openClientForm({})} />
          <Button
            variant="outlined"
            icon="file-import-outline"
            label={t('clients.import')}
            onPress={openImport}
          />
        </EmptyState>
      </View>
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <View style={[layoutStyles.screenContent, styles.header]}>
        <SectionTitle title={t('sections.Clients')}>
          {clientCount !== undefined && (
            <View
              accessible
              role="group"
              style={styles.count}
              aria-label={t('common.clientCount', { count: clientCount })}
            >
              <Text variant="label" color="textSecondary" isTabular>
                {formatNumber(clientCount)}
              </Text>
            </View>
          )}
          <Button
            variant="outlined"
            size="compact"
            label={t('clients.importShort')}
            onPress={openImport}
          />
        </SectionTitle>
        <SearchInput
          placeholder={t('clients.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
        {!isSearching && (
          <SegmentedControl
            accessibilityLabel={t('clients.filterLabel')}
            options={CLIENT_FILTERS.map((value) => ({
              value,
              label: t(`clients.filter.${value}`),
            }))}
            value={filter}
            onChange={onFilterChange}
          />
        )}
      </View>
      {activeFilter === 'all' && (
        <>
          <ClientSearchList
            searchText={searchText}
            onAddClient={() => openClientForm({ searchText })}
          />
          <Fab accessibilityLabel={t('clients.add')} onPress={() => openClientForm({})} />
        </>
      )}
      {activeFilter === 'due' && <DueClientList />}
      {activeFilter === 'birthdays' && <BirthdayList />}
    </View>
  );
}
