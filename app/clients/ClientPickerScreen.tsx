import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ClientRow } from '@/components/clients/ClientRow';
import { NewClientRow } from '@/components/clients/NewClientRow';
import { RecordList } from '@/components/clients/RecordList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { SearchInput } from '@/components/ui/SearchInput';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';
import { useClientList } from '@/hooks/useClients';
import { useWriteGuard } from '@/hooks/useWrite';

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  search: { padding: SPACING.lg, paddingBottom: SPACING.md },
});

export function ClientPickerScreen({ navigation }: ModalScreenProps<'ClientPicker'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const guardWrite = useWriteGuard();
  const [searchText, setSearchText] = useState('');
  const query = useClientList(searchText);

  function pickClient(pickedClientId: string): void {
    navigation.popTo('VisitEdit', { pickedClientId }, { merge: true });
  }

  function openClientForm(): void {
    guardWrite(() => navigation.navigate('ClientEdit', { searchText, isForVisit: true }), {
      addedClientCount: 1,
    });
  }

  const isSearching = searchText.trim() !== '';
  const emptyState = (
    <EmptyState
      isInline
      icon={isSearching ? 'account-search' : 'account-group'}
      title={t(isSearching ? 'clients.noResultsTitle' : 'clients.emptyTitle')}
      text={t(isSearching ? 'clients.noResultsText' : 'clients.picker.emptyText')}
    />
  );

  return (
    <ModalScreen title={t('clients.picker.title')} onClose={() => navigation.goBack()}>
      <View style={styles.column}>
        <View style={styles.search}>
          <SearchInput
            placeholder={t('clients.picker.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <QueryView query={query}>
          {(clients) => (
            <RecordList
              data={clients}
              keyExtractor={(client) => client.id}
              renderItem={({ item }) => <ClientRow client={item} onPress={pickClient} />}
              onEndReached={query.loadNextPage}
              scrollResetKey={searchText}
              bottomPadding={insets.bottom + SPACING.lg}
              ListHeaderComponent={
                <NewClientRow searchText={searchText} onPress={openClientForm} />
              }
              ListEmptyComponent={emptyState}
            />
          )}
        </QueryView>
      </View>
    </ModalScreen>
  );
}
