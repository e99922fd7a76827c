import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { VisitRow } from '@/components/schedule/VisitRow';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SNACKBAR_CLEARANCE, SPACING } from '@/constants/tokens';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useOverdueVisits } from '@/hooks/useSchedule';
import { useCycleVisitStatus } from '@/hooks/useVisits';
import type { ScheduledVisit } from '@/lib/schedule/scheduleQueries';
import { getDatePart } from '@/utils/localDate';

const PAGE_SIZE = 50;

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SNACKBAR_CLEARANCE },
  item: { gap: SPACING.sm, paddingTop: SPACING.md },
});

export function OverdueVisitsScreen({
  navigation,
}: SectionScreenProps<'OverdueVisits'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const openDetail = useOpenDetail();
  const cycleStatus = useCycleVisitStatus();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [retainedVisitIds, setRetainedVisitIds] = useState<string[]>([]);
  const visitsQuery = useOverdueVisits({ today, limit, retainedVisitIds });

  const openVisit = useCallback(
    (visitId: string) => openDetail({ name: 'VisitCard', params: { visitId } }),
    [openDetail],
  );
  const retainAndCycleStatus = useCallback(
    (visit: ScheduledVisit) => {
      setRetainedVisitIds((ids) => (ids.includes(visit.id) ? ids : [...ids, visit.id]));
      void cycleStatus(visit);
    },
    [cycleStatus],
  );

  function renderList(visits: ScheduledVisit[]): ReactElement {
    if (visits.length === 0) {
      return (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('schedule.overdueEmptyTitle')}
          text={t('schedule.overdueEmptyText')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={visits}
        keyExtractor={(visit) => visit.id}
        contentContainerStyle={styles.list}
        onEndReached={() => visits.length >= limit && setLimit(limit + PAGE_SIZE)}
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary">
            {t('schedule.overdueText')}
          </Text>
        }
        renderItem={({ item: visit, index }) => (
          <View style={styles.item}>
            {!visits[index - 1]?.startAt.startsWith(getDatePart(visit.startAt)) && (
              <Text variant="label" color="textSecondary" role="heading">
                {formatDate(visit.startAt, 'full')}
              </Text>
            )}
            <VisitRow visit={visit} onOpen={openVisit} onCycleStatus={retainAndCycleStatus} />
          </View>
        )}
      />
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.header}>
        <DetailHeader title={t('schedule.overdueTitle')} />
      </View>
      <QueryView query={visitsQuery}>{renderList}</QueryView>
    </View>
  );
}
