import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { ClientRecord } from '@/components/clients/ClientRecord';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { useClientHistory, useClientOverview } from '@/hooks/useClients';

export function ClientDetailScreen({ route }: SectionScreenProps<'ClientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const overviewQuery = useClientOverview(clientId);
  // It starts here, so that the history loads together with the client and not after it.
  const historyQuery = useClientHistory(clientId);
  const overview = overviewQuery.data;
  if (overview && !overviewQuery.isError) {
    return <ClientRecord key={clientId} {...overview} historyQuery={historyQuery} />;
  }
  return (
    <View style={layoutStyles.fill}>
      {overviewQuery.isError && (
        <View style={layoutStyles.screenContent}>
          <DetailHeader title={t('clients.detail.title')} />
        </View>
      )}
      <QueryView query={overviewQuery}>
        {() => <DeletedRecordState title={t('clients.deletedTitle')} />}
      </QueryView>
    </View>
  );
}
