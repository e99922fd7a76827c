import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { PALETTES } from '@/constants/palettes';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Size } from '@/utils/geometry';

interface PhotoStageProps {
  controls: ReactNode;
  /** Called once the space for the photos has been measured. */
  children: (size: Size) => ReactNode;
}

const SIDE_PANEL_WIDTH = 340;

const useStyles = createThemedStyles((colors) => ({
  portrait: { flex: 1 },
  landscape: { flex: 1, flexDirection: 'row' },
  // Dark in every theme, so that the surroundings do not tint the perception of skin.
  stage: { flex: 1, backgroundColor: PALETTES.dark.background },
  photos: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  panel: { flexGrow: 0, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  bottomPanel: { maxHeight: '55%', borderTopWidth: BORDER_WIDTHS.regular },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: BORDER_WIDTHS.regular },
  controls: { paddingTop: SPACING.md },
}));

/** Gives photos all the space that `controls` leave: below them, or beside them in landscape. */
export function PhotoStage({ controls, children }: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const isLandscape = width > height;
  return (
    <View style={isLandscape ? styles.landscape : styles.portrait}>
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
        style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}
        contentContainerStyle={[
          layoutStyles.formContent,
          styles.controls,
          { paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {controls}
      </ScrollView>
    </View>
  );
}
