import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/palettes';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Size } from '@/utils/geometry';

interface PhotoStageProps {
  /** `ControlGroup` elements. */
  controls: ReactNode;
  /** Called once the space for the photos has been measured. */
  children: (size: Size) => ReactNode;
}

const SIDE_PANEL_WIDTH = 340;
const MIN_GROUP_WIDTH = 300;
/** Below this height, as on a phone in landscape, a panel at the bottom would crowd the photos. */
const MIN_BOTTOM_PANEL_WINDOW_HEIGHT = 520;

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  // Dark in every theme, so that the surroundings do not tint the perception of skin.
  stage: { flex: 1, backgroundColor: PALETTES.dark.background },
  photos: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  panel: { flexGrow: 0, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  bottomPanel: { maxHeight: '55%', borderTopWidth: BORDER_WIDTHS.regular },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: BORDER_WIDTHS.regular },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.md,
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_GROUP_WIDTH },
}));

/** Groups share a row of the panel where they fit, and stack otherwise. */
export function ControlGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** Gives photos all the space that the panel of `controls` leaves. */
export function PhotoStage({ controls, children }: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const hasSidePanel = width > height && height < MIN_BOTTOM_PANEL_WINDOW_HEIGHT;
  return (
    <View style={hasSidePanel ? styles.row : styles.column}>
      <View
        testID="photo-stage"
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <View style={styles.photos}>{size && children(size)}</View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, hasSidePanel ? styles.sidePanel : styles.bottomPanel]}
        contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        {controls}
      </ScrollView>
    </View>
  );
}
