import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChartCanvas } from '@/components/faceMaps/ChartCanvas';
import { MarkPanel, type PanelLayout } from '@/components/faceMaps/MarkPanel';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FACE_MAP_PHASES, type FaceMapPhase } from '@/constants/enums';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useFaceMapEditor, type FaceMapEditorModel } from '@/hooks/useFaceMapEditor';
import type { FaceMapEditorData } from '@/lib/faceMaps/faceMaps';
import type { ChartPoint } from '@/lib/faceMaps/zones';

interface FaceMapEditorProps {
  visitId: string;
  initialPhase: FaceMapPhase;
  data: FaceMapEditorData;
}

/** The shorter side of the window from which the list and the chooser fit together. */
const TABLET_MIN_SIDE = 600;
/** The height of the folded chooser, so that the chart stays still when a mark is selected. */
const PHONE_PANEL_HEIGHT = 236;
const TABLET_PANEL_HEIGHT = 320;

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, backgroundColor: colors.surface },
  landscapeBody: { flexDirection: 'row' },
  chartPane: {
    flex: 1,
    // Enough to show the selected mark between a keyboard and the header.
    minHeight: 120,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
  bottomPanel: {
    flexShrink: 1,
    borderTopWidth: BORDER_WIDTHS.heavy,
    borderTopColor: colors.outline,
  },
  panelToolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  saveButton: { paddingHorizontal: SPACING.lg },
  sidePanel: { width: 380, borderLeftWidth: BORDER_WIDTHS.heavy, borderLeftColor: colors.outline },
}));

function selectPanelLayout(isTablet: boolean, isLandscape: boolean): PanelLayout {
  if (!isTablet) return 'single';
  return isLandscape ? 'column' : 'row';
}

function EditorToolbar({ editor }: { editor: FaceMapEditorModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <SegmentedControl
          accessibilityLabel={t('faceMaps.phaseSwitch')}
          options={FACE_MAP_PHASES.map((phase) => ({
            value: phase,
            label: t(`common.phase.${phase}`),
          }))}
          value={editor.phase}
          onChange={editor.switchPhase}
        />
      </View>
      <IconButton
        icon="undo"
        isOutlined
        accessibilityLabel={t('common.undo')}
        isDisabled={!editor.canUndo}
        onPress={() => editor.applyEdit({ type: 'undo' })}
      />
    </View>
  );
}

/** The chart and its panel share the space above the keyboard, so neither covers the other. */
export function FaceMapEditor({ visitId, initialPhase, data }: FaceMapEditorProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const editor = useFaceMapEditor(visitId, data.maps, initialPhase);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  const isKeyboardVisible = keyboardHeight > 0;
  // The keyboard is still closing for a moment after the chooser has gone.
  const isTyping = isKeyboardVisible && editor.selectedMark !== undefined;
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const panelHeight = isTablet ? TABLET_PANEL_HEIGHT : PHONE_PANEL_HEIGHT;
  const panelStyle = isLandscape
    ? styles.sidePanel
    : [styles.bottomPanel, !isTyping && { minHeight: panelHeight }];

  function handleEmptyPointTap(point: ChartPoint): void {
    // A tap outside an input is how people close a keyboard, and must not leave a stray mark.
    if (isKeyboardVisible) Keyboard.dismiss();
    else editor.applyEdit({ type: 'add', point });
  }

  // A phone is short of height in landscape and above a keyboard, and the chart needs it most.
  const isToolbarInPanel = isLandscape && !isTablet;
  const toolbar = (isTablet || !isKeyboardVisible) && <EditorToolbar editor={editor} />;
  const saveButton = (editor.hasChanges || !editor.isReadOnly) && (
    <Button
      label={t('common.save')}
      size="compact"
      style={styles.saveButton}
      isBusy={editor.isSaving}
      onPress={() => void editor.saveMaps()}
    />
  );

  return (
    <ModalScreen
      title={t('faceMaps.title')}
      onClose={() => navigation.goBack()}
      headerAction={saveButton}
    >
      <View
        style={[
          styles.body,
          isLandscape && styles.landscapeBody,
          { paddingBottom: Math.max(keyboardHeight, insets.bottom) },
        ]}
      >
        <View style={styles.chartPane}>
          {!isToolbarInPanel && toolbar}
          <ChartCanvas
            marks={editor.marks}
            selectedMark={editor.selectedMark}
            canMoveMarks={!editor.isReadOnly}
            onAddMark={handleEmptyPointTap}
            onSelectMark={editor.selectMark}
            onMoveMark={(markId, point) => editor.applyEdit({ type: 'move', markId, point })}
          />
        </View>
        <View style={panelStyle}>
          {isToolbarInPanel && toolbar && <View style={styles.panelToolbar}>{toolbar}</View>}
          <MarkPanel
            editor={editor}
            previousMap={data.previousMap}
            layout={selectPanelLayout(isTablet, isLandscape)}
          />
        </View>
      </View>
    </ModalScreen>
  );
}
