import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AccessBanner } from '@/components/access/AccessBanner';
import { AgendaRows } from '@/components/schedule/AgendaRows';
import { DaySummary } from '@/components/schedule/DaySummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { layoutStyles } from '@/components/ui/layoutStyles';
import {
  BORDER_WIDTHS,
  FAB_CLEARANCE,
  FAB_SIZE,
  SNACKBAR_CLEARANCE,
  SPACING,
} from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAccess } from '@/hooks/useAccess';
import type { ScheduleDay } from '@/hooks/useSchedule';
import { useScrollToRow } from '@/hooks/useScrollToRow';
import { useWriteGuard } from '@/hooks/useWrite';
import { findNextVisit, suggestStartAt } from '@/lib/schedule/agenda';
import { getDatePart, getTimePart, toLocalDateTime, type LocalDateTime } from '@/utils/localDate';

interface DayAgendaProps {
  day: ScheduleDay;
  /** The list scrolls to this visit. By default it scrolls to the next one. */
  revealedVisitId: string | undefined;
  /** With notices the list opens at its top, so that they are seen. */
  notices: ReactElement | null;
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingTop: SPACING.sm },
  contentAboveFab: { paddingBottom: SNACKBAR_CLEARANCE },
  footer: { padding: SPACING.lg, paddingTop: SPACING.md },
  footerBesideFab: {
    justifyContent: 'center',
    minHeight: FAB_CLEARANCE - SPACING.xs,
    paddingRight: FAB_SIZE + SPACING.xxl,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.outlineVariant,
  },
}));

/** One day's list. Give it the date as its key, so that each day starts at its own position. */
export function DayAgenda({ day, revealedVisitId, notices }: DayAgendaProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const guardWrite = useWriteGuard();
  const accessMode = useAccess()?.mode;
  const [initialNextVisit] = useState(() =>
    notices ? undefined : findNextVisit(day.visits, toLocalDateTime(clock.getNow())),
  );
  const targetVisitId = revealedVisitId ?? initialNextVisit?.id;
  const { scrollViewRef, handleViewportLayout, handleRowLayout } = useScrollToRow(targetVisitId);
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

  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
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
              targetVisitId={targetVisitId}
              onTargetRowLayout={handleRowLayout}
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
      {(accessMode === 'trial' || accessMode === 'readOnly') && (
        <View style={[styles.footer, hasVisits && styles.footerBesideFab]}>
          <AccessBanner />
        </View>
      )}
      {hasVisits && <Fab accessibilityLabel={t('schedule.addVisit')} onPress={bookSuggestedTime} />}
    </View>
  );
}
