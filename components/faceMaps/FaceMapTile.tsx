import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FaceChart } from '@/components/faceMaps/FaceChart';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FaceMapPhase } from '@/constants/enums';
import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { ThumbnailMark } from '@/lib/faceMaps/thumbnailMarks';

interface FaceMapTileProps {
  phase: FaceMapPhase;
  marks: readonly ThumbnailMark[];
  onPress: () => void;
}

/** The chart height in dp from which a mark's number is legible. */
const NUMBERED_MIN_HEIGHT = 240;
/** In chart pixels. */
const MARK_RADII = { numbered: 21, plain: 25 };

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, gap: 6, padding: SPACING.sm },
  header: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingHorizontal: 2,
  },
  chart: {
    aspectRatio: 0.95,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADII.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  addBadge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.primary,
  },
}));

export function FaceMapTile({ phase, marks, onPress }: FaceMapTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMarkCount } = useFaceMapLabels();
  const [isNumbered, setIsNumbered] = useState(false);
  const phaseText = t(`common.phase.${phase}`);
  const countText = formatMarkCount(marks.length);
  return (
    <TouchableCard
      aria-label={t('faceMaps.tileLabel', { phase: phaseText, marks: countText })}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <Text variant="label">{phaseText}</Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
      </View>
      <View
        aria-hidden
        style={styles.chart}
        onLayout={({ nativeEvent }) =>
          setIsNumbered(nativeEvent.layout.height >= NUMBERED_MIN_HEIGHT)
        }
      >
        <FaceChart
          marks={marks}
          isNumbered={isNumbered}
          markRadius={isNumbered ? MARK_RADII.numbered : MARK_RADII.plain}
        />
        {marks.length === 0 && (
          <View style={styles.addBadge}>
            <Icon name="plus" color="onPrimary" />
          </View>
        )}
      </View>
    </TouchableCard>
  );
}
