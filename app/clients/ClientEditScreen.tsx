import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ClientForm } from '@/components/clients/ClientForm';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { useClient } from '@/hooks/useClients';
import { useWrite } from '@/hooks/useWrite';
import { buildClientInput, buildNewClientInput } from '@/lib/clients/clientInput';
import { createClient, updateClient } from '@/lib/clients/clients';

type ScreenProps = ModalScreenProps<'ClientEdit'>;

function NewClientForm({ navigation, route }: ScreenProps): ReactElement {
  const { searchText = '', isForVisit } = route.params;
  const writeClient = useWrite(createClient);

  function returnToVisit(pickedClientId: string): void {
    navigation.popTo('VisitEdit', { pickedClientId }, { merge: true });
  }

  function openClient(clientId: string): void {
    const routes = [{ name: 'Home' }, { name: 'ClientDetail', params: { clientId } }];
    const sections = navigation.getState().routes[0]?.state?.routes;
    // The key is absent until the stack has first changed.
    const target = sections?.find(({ name }) => name === 'Clients')?.state?.key;
    if (target === undefined) {
      return navigation.popTo('Sections', { screen: 'Clients', params: { state: { routes } } });
    }
    // Unlike nested params, an action respects the guard of an open card's unsaved note.
    navigation.dispatch({ ...CommonActions.reset({ index: 1, routes }), target });
    navigation.goBack();
  }

  return (
    <ClientForm
      initialInput={buildNewClientInput(searchText)}
      onSave={writeClient}
      onSaved={isForVisit ? returnToVisit : openClient}
    />
  );
}

function ExistingClientForm({
  clientId,
  onClose,
}: {
  clientId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const clientQuery = useClient(clientId);
  const writeClient = useWrite(updateClient);

  if (!clientQuery.data) {
    return (
      <ModalScreen title={t('clients.form.editTitle')} onClose={onClose}>
        <QueryView query={clientQuery}>
          {() => <DeletedRecordState title={t('clients.deletedTitle')} />}
        </QueryView>
      </ModalScreen>
    );
  }
  return (
    <ClientForm
      clientId={clientId}
      initialInput={buildClientInput(clientQuery.data)}
      onSave={(values) => writeClient(clientId, values)}
      onSaved={onClose}
    />
  );
}

export function ClientEditScreen({ navigation, route }: ScreenProps): ReactElement {
  const { clientId } = route.params;
  if (clientId === undefined) return <NewClientForm navigation={navigation} route={route} />;
  return <ExistingClientForm clientId={clientId} onClose={() => navigation.goBack()} />;
}
