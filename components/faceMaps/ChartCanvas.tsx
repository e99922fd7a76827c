import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SelectedMark, StaticMark } from '@/components/faceMaps/ChartMarks';
import { ZoomLayer } from '@/components/faceMaps/ZoomLayer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useFaceMapGestures, type ChartHandlers } from '@/hooks/useFaceMapGestures';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import { useFaceMapViewport } from '@/hooks/useFaceMapViewport';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import {
  getFitScale,
  MAX_SCALE,
  revealPoint,
  toCanvasPoint,
  zoomViewport,
} from '@/lib/faceMaps/viewport';
import type { Size } from '@/utils/geometry';

interface ChartCanvasProps extends ChartHandlers {
  marks: DraftMark[];
  selectedMark: DraftMark | undefined;
  canMoveMarks: boolean;
}

const ZOOM_STEP = 2;
/** On a lower canvas, as above a keyboard, the zoom buttons would cover too much of the face. */
const ZOOM_BUTTONS_MIN_HEIGHT = 180;

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    flex: 1,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  drawing: { flex: 1, pointerEvents: 'none' },
  sideLabel: {
    position: 'absolute',
    top: 0,
    padding: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
  leftEdgeLabel: { left: 0, borderBottomRightRadius: RADII.card },
  rightEdgeLabel: { right: 0, borderBottomLeftRadius: RADII.card },
  rightAligned: { textAlign: 'right' },
  zoomButtons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
}));

function MeasuredChart({
  canvas,
  marks,
  selectedMark,
  ...gestureOptions
}: ChartCanvasProps & { canvas: Size }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMarkCount } = useFaceMapLabels();
  const [viewport, setViewport] = useFaceMapViewport(canvas, selectedMark);
  const { gesture, liveViewport, draggedMark } = useFaceMapGestures({
    ...gestureOptions,
    canvas,
    viewport,
    marks,
    onViewportChange: setViewport,
  });

  function zoomChart(factor: number): void {
    const focus = selectedMark
      ? toCanvasPoint(selectedMark, viewport)
      : { x: canvas.width / 2, y: canvas.height / 2 };
    const zoomedViewport = zoomViewport(viewport, factor, focus, canvas);
    setViewport(
      selectedMark ? revealPoint(zoomedViewport, selectedMark, canvas, 0) : zoomedViewport,
    );
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('faceMaps.chartLabel', { marks: formatMarkCount(marks.length) })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <View aria-hidden style={styles.drawing}>
            <ZoomLayer canvas={canvas} viewport={viewport} liveViewport={liveViewport}>
              {marks.map((mark, index) =>
                mark === selectedMark ? null : (
                  <StaticMark
                    key={mark.id}
                    {...toCanvasPoint(mark, viewport)}
                    number={index + 1}
                    color={mark.color}
                  />
                ),
              )}
            </ZoomLayer>
            <SideLabels />
            {selectedMark && (
              <SelectedMark
                key={selectedMark.id}
                mark={selectedMark}
                number={marks.indexOf(selectedMark) + 1}
                liveViewport={liveViewport}
                draggedMark={draggedMark}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      {canvas.height >= ZOOM_BUTTONS_MIN_HEIGHT && (
        <View style={styles.zoomButtons}>
          <IconButton
            icon="magnify-plus-outline"
            accessibilityLabel={t('faceMaps.zoomIn')}
            isDisabled={viewport.scale >= MAX_SCALE}
            onPress={() => zoomChart(ZOOM_STEP)}
          />
          <IconButton
            icon="magnify-minus-outline"
            accessibilityLabel={t('faceMaps.zoomOut')}
            isDisabled={viewport.scale <= getFitScale(canvas)}
            onPress={() => zoomChart(1 / ZOOM_STEP)}
          />
        </View>
      )}
    </>
  );
}

/** The chart faces the user, so the client's right is on the left of the screen. */
function SideLabels(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={[styles.sideLabel, styles.leftEdgeLabel]}>
        <Text variant="chip" color="textSecondary" allowFontScaling={false}>
          {t('faceMaps.clientRight')}
        </Text>
      </View>
      <View style={[styles.sideLabel, styles.rightEdgeLabel]}>
        <Text
          variant="chip"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.rightAligned}
        >
          {t('faceMaps.clientLeft')}
        </Text>
      </View>
    </>
  );
}

/** The interactive chart, which fills its parent. A screen reader uses `MarkList` in its place. */
export function ChartCanvas(props: ChartCanvasProps): ReactElement {
  const styles = useStyles();
  const [canvas, setCanvas] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A viewport needs a positive scale.
    if (width > 0 && height > 0) setCanvas({ width, height });
  }

  return (
    <View testID="face-chart" style={styles.canvas} onLayout={handleLayout}>
      {canvas && <MeasuredChart {...props} canvas={canvas} />}
    </View>
  );
}
