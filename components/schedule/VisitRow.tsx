import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { StatusButton } from '@/components/schedule/StatusButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ScheduledVisit } from '@/lib/schedule/scheduleQueries';
import { formatTimeSlot, getEndAt, isOnBirthday } from '@/lib/visits/visitTimes';

interface VisitRowProps {
  visit: ScheduledVisit;
  isNext?: boolean;
  /** Its card is open in the detail pane. */
  isSelected?: boolean;
  onOpen: (visitId: string) => void;
  onCycleStatus: (visit: ScheduledVisit) => void;
}

const MARKER_SIZE = 18;
/** Fits "10:00 AM", so that names line up whatever the number of digits in the hour. */
const TIME_12_HOUR_WIDTH = 70;

const useStyles = createThemedStyles((colors) => ({
  // The status chip wraps under the name before the name would.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
  selected: { backgroundColor: colors.surfaceVariant },
  // The target extends over the card's padding.
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    marginVertical: -SPACING.md,
    marginLeft: -SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  times12Hour: { paddingTop: 1, gap: 1 },
  shrinking: { flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cancelled: { textDecorationLine: 'line-through' },
}));

export const VisitRow = memo(function VisitRow({
  visit,
  isNext = false,
  isSelected = false,
  onOpen,
  onCycleStatus,
}: VisitRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const formats = useFormats();
  const { formatTime, uses24HourClock } = formats;
  const isCancelled = visit.status === 'cancelled';
  const isBirthday = isOnBirthday(visit.startAt, visit.clientBirthDate);
  const labelParts = [
    formatTimeSlot(formats, visit),
    visit.clientName,
    visit.procedureNameSnapshot,
    visit.hasAlert && t('common.allergiesAndContraindications'),
    isBirthday && t('schedule.birthday'),
    isNext && t('schedule.nextVisit'),
  ];

  return (
    <Card
      variant={isNext || isSelected ? 'selected' : 'plain'}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(visit.id)}
        style={styles.body}
      >
        <View
          style={
            !uses24HourClock && [styles.times12Hour, { minWidth: TIME_12_HOUR_WIDTH * fontScale }]
          }
        >
          <Text variant={uses24HourClock ? 'bodyHeavy' : 'secondaryHeavy'} isTabular>
            {formatTime(visit.startAt)}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {formatTime(getEndAt(visit))}
          </Text>
        </View>
        <View style={styles.shrinking}>
          <View style={styles.nameLine}>
            <Text
              variant="bodyStrong"
              color={isCancelled ? 'textSecondary' : 'text'}
              style={[styles.shrinking, isCancelled && styles.cancelled]}
            >
              {visit.clientName}
            </Text>
            {visit.hasAlert && <Icon name="alert" size={MARKER_SIZE} color="error" />}
            {isBirthday && <Icon name="cake-variant" size={MARKER_SIZE} color="secondary" />}
          </View>
          <Text variant="secondary" color="textSecondary">
            {visit.procedureNameSnapshot}
          </Text>
        </View>
      </Touchable>
      <StatusButton
        status={visit.status}
        clientName={visit.clientName}
        onPress={() => onCycleStatus(visit)}
      />
    </Card>
  );
});
