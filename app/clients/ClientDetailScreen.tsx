import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { ClientHeader } from '@/components/clients/ClientHeader';
import { ClientRecord } from '@/components/clients/ClientRecord';
import { DeletedClientState } from '@/components/clients/DeletedClientState';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/tokens';
import { useClientHistory, useClientOverview } from '@/hooks/useClients';

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });

export function ClientDetailScreen({ route }: SectionScreenProps<'ClientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const overviewQuery = useClientOverview(clientId);
  // It starts here, so that the history loads together with the client and not after it.
  const historyQuery = useClientHistory(clientId);
  return (
    <View style={layoutStyles.fill}>
      <View style={[layoutStyles.screenContent, styles.header]}>
        {overviewQuery.data && <ClientHeader {...overviewQuery.data} />}
        {overviewQuery.isLoadingError && <DetailHeader title={t('clients.detail.title')} />}
      </View>
      <QueryView query={overviewQuery}>
        {(overview) =>
          overview ? (
            <ClientRecord key={clientId} {...overview} historyQuery={historyQuery} />
          ) : (
            <DeletedClientState />
          )
        }
      </QueryView>
    </View>
  );
}
