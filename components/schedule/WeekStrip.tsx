import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DayCell } from '@/components/calendar/DayCell';
import { PRESS_DURATION_MS, SHADOW_OFFSET, SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useVisitCounts } from '@/hooks/useSchedule';
import { addLocalWeeks, getWeekRange, listDates, type LocalDate } from '@/utils/localDate';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Horizontal movement, in dp, from which a touch is a swipe and no longer a tap. */
const ACTIVATION_DISTANCE = 12;
/** A release beyond this distance, or a flick that would reach it, changes the week. */
const COMMIT_DISTANCE = 56;
const FLICK_PROJECTION_SECONDS = 0.1;

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingBottom: SHADOW_OFFSET },
  week: { flexDirection: 'row' },
});

/** The week of `selectedDate`. A swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const week = getWeekRange(selectedDate, useFormats().firstWeekday);
  const visitCounts = useVisitCounts(week);
  const [width, setWidth] = useState(0);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function slideToWeek(weekOffset: number): void {
    onSelect(addLocalWeeks(selectedDate, weekOffset));
    offset.set(weekOffset * width);
    offset.set(withTiming(0));
  }

  const swipe = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= COMMIT_DISTANCE) {
        offset.set(withTiming(Math.sign(distance) * width, { duration: PRESS_DURATION_MS }));
        scheduleOnRN(slideToWeek, -Math.sign(distance));
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <Animated.View
          role="radiogroup"
          aria-label={t('schedule.week')}
          style={[styles.week, offsetStyle]}
        >
          {listDates(week).map((date) => (
            <DayCell
              key={date}
              date={date}
              visitCount={visitCounts.data?.[date] ?? 0}
              isSelected={date === selectedDate}
              isToday={date === today}
              showsWeekday
              onSelect={onSelect}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
