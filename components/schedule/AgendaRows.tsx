import { useCallback, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { FreeGapRow } from '@/components/schedule/FreeGapRow';
import { VisitRow } from '@/components/schedule/VisitRow';
import { useOpenDetail, useSelectedDetail } from '@/contexts/DetailNavigationContext';
import { useCurrentMinute } from '@/hooks/useClock';
import type { ScheduleDay } from '@/hooks/useSchedule';
import { useCycleVisitStatus } from '@/hooks/useVisits';
import { buildAgenda, findNextVisit } from '@/lib/schedule/agenda';
import { getDatePart, type LocalDateTime } from '@/utils/localDate';

interface AgendaRowsProps {
  day: ScheduleDay;
  targetVisitId: string | undefined;
  /** Receives the layout, in the parent, of the row of `targetVisitId`. */
  onTargetRowLayout: (event: LayoutChangeEvent) => void;
  /** Must be stable. */
  onBookGap: (startAt: LocalDateTime) => void;
}

/** A day's visits and free gaps. The parent spaces the rows. */
export function AgendaRows({
  day,
  targetVisitId,
  onTargetRowLayout,
  onBookGap,
}: AgendaRowsProps): ReactElement[] {
  const now = useCurrentMinute();
  const openDetail = useOpenDetail();
  const selectedDetail = useSelectedDetail();
  const cycleStatus = useCycleVisitStatus();
  const openVisit = useCallback(
    (visitId: string) => openDetail({ name: 'VisitCard', params: { visitId } }),
    [openDetail],
  );
  const selectedVisitId = selectedDetail?.name === 'VisitCard' && selectedDetail.params.visitId;
  const nextVisit = day.date === getDatePart(now) ? findNextVisit(day.visits, now) : undefined;

  return buildAgenda(day.visits, now).map((item) => {
    if (item.type === 'gap') {
      return <FreeGapRow key={item.gap.startAt} {...item.gap} onBook={onBookGap} />;
    }
    const { visit } = item;
    const row = (
      <VisitRow
        key={visit.id}
        visit={visit}
        isNext={visit.id === nextVisit?.id}
        isSelected={visit.id === selectedVisitId}
        onOpen={openVisit}
        onCycleStatus={cycleStatus}
      />
    );
    if (visit.id !== targetVisitId) return row;
    return (
      <View key={visit.id} onLayout={onTargetRowLayout}>
        {row}
      </View>
    );
  });
}
