import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  BORDER_WIDTHS,
  createHardShadow,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { LocalDate } from '@/utils/localDate';

interface DayCellProps {
  date: LocalDate;
  visitCount: number;
  isSelected: boolean;
  isToday: boolean;
  isInRange?: boolean;
  /** For a day outside the month on show. */
  isMuted?: boolean;
  /** For the week strip, which has no row of weekday names. */
  showsWeekday?: boolean;
  onSelect: (date: LocalDate) => void;
}

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  tall: { paddingVertical: SPACING.xs + BORDER_WIDTHS.regular },
  today: { borderColor: colors.outline },
  inRange: { backgroundColor: colors.surfaceVariant, borderRadius: 0 },
  selected: {
    zIndex: 1,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    boxShadow: createHardShadow(colors.primaryShadow),
  },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  dot: { width: DOT_SIZE, backgroundColor: colors.outline },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

export function DayCell({
  date,
  visitCount,
  isSelected,
  isToday,
  isInRange,
  isMuted,
  showsWeekday,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const labelParts = [
    formatDate(date, 'full'),
    visitCount > 0 && t('common.visitCount', { count: visitCount }),
  ];
  const numberColor = isMuted ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        showsWeekday && styles.tall,
        isToday && styles.today,
        isInRange && styles.inRange,
        isSelected && styles.selected,
      ]}
    >
      {showsWeekday && (
        <Text
          variant="chip"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.15}
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      <Text
        variant={isMuted && !isSelected ? 'body' : 'value'}
        color={isSelected ? 'onPrimary' : numberColor}
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(visitCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}
