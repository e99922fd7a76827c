import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AllergyPanel } from '@/components/clients/AllergyPanel';
import { ClientDetails } from '@/components/clients/ClientDetails';
import { ClientHeader } from '@/components/clients/ClientHeader';
import { HistoryRow } from '@/components/clients/HistoryRow';
import { useRecordDateFormatter } from '@/components/clients/useRecordDateFormatter';
import { useRetainedScroll } from '@/components/clients/useRetainedScroll';
import { AddClientPhotoButton } from '@/components/photos/AddClientPhotoButton';
import { ClientPhotoList } from '@/components/photos/ClientPhotoList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatCard } from '@/components/ui/StatCard';
import { SPACING } from '@/constants/tokens';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useFormats } from '@/contexts/LocaleContext';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useWriteGuard } from '@/hooks/useWrite';
import type { ClientOverview, HistoryVisit } from '@/lib/clients/clientHistory';

const TABS = ['history', 'photos', 'details'] as const;
type Tab = (typeof TABS)[number];

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});

function VisitStats({ totals }: Pick<ClientOverview, 'totals'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormats();
  const formatRecordDate = useRecordDateFormatter();
  return (
    <StatCard
      stats={[
        { label: t('clients.detail.visits'), value: formatNumber(totals.completedCount) },
        { label: t('clients.detail.total'), value: formatMoney(totals.paidMinor) },
        {
          label: t('clients.detail.lastVisit'),
          value: totals.lastVisitAt === null ? '–' : formatRecordDate(totals.lastVisitAt),
        },
      ]}
    />
  );
}

/** Client detail. Its header scrolls with the content of the selected tab. */
export function ClientRecord({
  client,
  totals,
  historyQuery,
}: ClientOverview & { historyQuery: PagedQuery<HistoryVisit> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const openDetail = useOpenDetail();
  const [tab, setTab] = useState<Tab>('history');
  const { scrollProps, retainOffset } = useRetainedScroll();

  function selectTab(selectedTab: Tab): void {
    retainOffset();
    setTab(selectedTab);
  }

  function openVisit(visitId: string): void {
    openDetail({ name: 'VisitCard', params: { visitId } });
  }

  function openVisitForm(): void {
    guardWrite(() => navigation.navigate('VisitEdit', { clientId: client.id }));
  }

  const header = (
    <View style={styles.header}>
      <ClientHeader client={client} totals={totals} />
      <AllergyPanel allergies={client.allergies} contraindications={client.contraindications} />
      <VisitStats totals={totals} />
      <View style={styles.actions}>
        <Button
          icon="plus"
          label={t('clients.detail.newVisit')}
          onPress={openVisitForm}
          style={layoutStyles.fill}
        />
        <AddClientPhotoButton clientId={client.id} />
      </View>
      <SegmentedControl
        accessibilityLabel={t('clients.detail.title')}
        options={TABS.map((value) => ({ value, label: t(`clients.detail.tab.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
    </View>
  );
  if (tab === 'photos')
    return <ClientPhotoList clientId={client.id} header={header} scrollProps={scrollProps} />;

  const historyState = (
    <QueryView query={historyQuery} isInline>
      {(visits) =>
        visits.length === 0 && (
          <EmptyState
            isInline
            icon="calendar-blank"
            title={t('clients.detail.noVisitsTitle')}
            text={t('clients.detail.noVisitsText')}
          />
        )
      }
    </QueryView>
  );

  const isHistory = tab === 'history';
  return (
    <FlashList
      {...scrollProps}
      data={isHistory ? historyQuery.data : []}
      keyExtractor={(visit) => visit.id}
      renderItem={({ item }) => <HistoryRow visit={item} onPress={openVisit} />}
      onEndReached={isHistory ? historyQuery.loadNextPage : undefined}
      onEndReachedThreshold={2}
      // The default would keep a visit that is added at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={isHistory ? historyState : <ClientDetails client={client} />}
    />
  );
}
