import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FaceChart } from '@/components/faceMaps/FaceChart';
import { CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import { RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ThumbnailMark } from '@/lib/faceMaps/thumbnailMarks';

/** In chart pixels: larger than on a tile, so that a mark stays visible at a width of 40 dp. */
const MARK_RADIUS = 36;

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADII.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));

/** A small decorative chart with unnumbered marks; its height is 4/3 of `width`. */
export function FaceMapThumbnail({
  marks,
  width,
}: {
  marks: readonly ThumbnailMark[];
  width: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      testID="face-map-thumbnail"
      style={[styles.thumbnail, { width, height: (width * CHART_HEIGHT) / CHART_WIDTH }]}
    >
      <FaceChart marks={marks} markRadius={MARK_RADIUS} />
    </View>
  );
}
