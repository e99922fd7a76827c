import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccessBanner } from '@/components/access/AccessBanner';
import { AgendaRows } from '@/components/schedule/AgendaRows';
import { DaySummary } from '@/components/schedule/DaySummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { FAB_CLEARANCE, FAB_SIZE, SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import type { ScheduleDay } from '@/hooks/useSchedule';
import { useWriteGuard } from '@/hooks/useWrite';
import { suggestStartAt } from '@/lib/schedule/agenda';
import { getDatePart, getTimePart, toLocalDateTime, type LocalDateTime } from '@/utils/localDate';

interface DayAgendaProps {
  day: ScheduleDay;
  /** The list scrolls to this visit once. */
  revealedVisitId: string | undefined;
  notices: ReactNode;
}

/** How much of the list, in dp, stays visible above a revealed row. */
const REVEAL_MARGIN = 200;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm },
  contentAboveFab: { paddingBottom: FAB_CLEARANCE },
  // The gap before an empty last child is the bottom margin. Without a banner there is none.
  footer: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footerBesideFab: { paddingRight: FAB_SIZE + SPACING.xxl },
});

export function DayAgenda({ day, revealedVisitId, notices }: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const guardWrite = useWriteGuard();
  const scrollViewRef = useRef<ScrollView>(null);
  const lastRevealedIdRef = useRef<string>(undefined);
  const hasVisits = day.visits.length > 0;

  const bookVisit = useCallback(
    (startAt: LocalDateTime) =>
      guardWrite(() =>
        navigation.navigate('VisitEdit', {
          date: getDatePart(startAt),
          time: getTimePart(startAt),
        }),
      ),
    [guardWrite, navigation],
  );

  function bookSuggestedTime(): void {
    bookVisit(suggestStartAt(day.date, day.visits, toLocalDateTime(clock.getNow())));
  }

  function scrollToRevealedRow(y: number): void {
    if (lastRevealedIdRef.current === revealedVisitId) return;
    lastRevealedIdRef.current = revealedVisitId;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y - REVEAL_MARGIN) });
  }

  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        key={day.date}
        ref={scrollViewRef}
        contentContainerStyle={[
          layoutStyles.screenContent,
          styles.content,
          hasVisits && styles.contentAboveFab,
        ]}
      >
        {notices}
        {hasVisits ? (
          <>
            <DaySummary day={day} />
            <AgendaRows
              day={day}
              revealedVisitId={revealedVisitId}
              onRevealedRowLayout={scrollToRevealedRow}
              onBookGap={bookVisit}
            />
          </>
        ) : (
          <EmptyState
            icon="calendar-check"
            title={t('schedule.emptyTitle')}
            text={t('schedule.emptyText')}
          >
            <Button icon="plus" label={t('schedule.addVisit')} onPress={bookSuggestedTime} />
          </EmptyState>
        )}
      </ScrollView>
      <View style={[styles.footer, hasVisits && styles.footerBesideFab]}>
        <AccessBanner />
        <View />
      </View>
      {hasVisits && <Fab accessibilityLabel={t('schedule.addVisit')} onPress={bookSuggestedTime} />}
    </View>
  );
}
