import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Notice } from '@/components/ui/Notice';
import type { VisitControl } from '@/components/visits/visitControl';
import { MIN_DURATION_MIN } from '@/constants/limits';
import { useFormats } from '@/contexts/LocaleContext';
import { useClockValue } from '@/hooks/useClock';
import { useOverlappingVisits } from '@/hooks/useSchedule';
import { getReminderInstant } from '@/lib/reminders/reminderTime';
import { durationSchema } from '@/lib/validation';
import { formatTimeSlot } from '@/lib/visits/visitTimes';
import { joinDateAndTime } from '@/utils/localDate';

const MAX_NAMED_OVERLAP_COUNT = 3;

/** Until a duration is entered, only the start can overlap. */
const slotDurationSchema = v.fallback(durationSchema, MIN_DURATION_MIN);

export function OverlapNotice({
  control,
  visitId,
}: {
  control: VisitControl;
  visitId: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const [date, time, duration] = useWatch({ control, name: ['date', 'time', 'duration'] });
  const slot = {
    startAt: joinDateAndTime(date, time),
    durationMin: v.parse(slotDurationSchema, duration),
  };
  const { data: overlaps = [], isError } = useOverlappingVisits(slot, visitId);
  if (isError) return <Notice tone="warning" text={t('visits.overlapCheckFailed')} />;
  if (overlaps.length === 0) return null;

  const lines = overlaps
    .slice(0, MAX_NAMED_OVERLAP_COUNT)
    .map((other) =>
      t('visits.overlap', { name: other.clientName, time: formatTimeSlot(formats, other) }),
    );
  const unnamedCount = overlaps.length - lines.length;
  if (unnamedCount > 0) lines.push(t('visits.moreOverlaps', { count: unnamedCount }));
  return <Notice tone="warning" text={lines.join('\n')} />;
}

export function PassedReminderNotice({ control }: { control: VisitControl }): ReactElement | null {
  const { t } = useTranslation();
  const [date, time, offsetMin] = useWatch({
    control,
    name: ['date', 'time', 'reminderOffsetMin'],
  });
  const reminderInstant = getReminderInstant(joinDateAndTime(date, time), offsetMin);
  const hasPassed = useClockValue((now) => reminderInstant <= now);
  if (offsetMin === 0 || !hasPassed) return null;
  return <Notice tone="neutral" icon="bell-off-outline" text={t('visits.reminderPassed')} />;
}
