import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { MarkChooser } from '@/components/faceMaps/MarkChooser';
import { MarkDetails } from '@/components/faceMaps/MarkDetails';
import { MarkList } from '@/components/faceMaps/MarkList';
import { IconButton } from '@/components/ui/IconButton';
import { BORDER_WIDTHS } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { FaceMapEditorModel } from '@/hooks/useFaceMapEditor';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { PreviousFaceMap } from '@/lib/faceMaps/faceMaps';

/** `single` shows the chooser in place of the list; the others show both, in that direction. */
export type PanelLayout = 'single' | 'row' | 'column';

interface MarkPanelProps {
  editor: FaceMapEditorModel;
  previousMap: PreviousFaceMap | null;
  layout: PanelLayout;
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 1, flexShrink: 1 },
  rowPanel: { flexDirection: 'row' },
  single: { flexShrink: 1 },
  row: { flex: 1, borderLeftWidth: BORDER_WIDTHS.regular, borderLeftColor: colors.outlineVariant },
  column: {
    flexShrink: 1,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.outlineVariant,
  },
}));

/** The list of marks and the chooser for the selected one. */
export function MarkPanel({ editor, previousMap, layout }: MarkPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatZone } = useFaceMapLabels();
  const { marks, selectedMark } = editor;
  const number = selectedMark ? marks.indexOf(selectedMark) + 1 : 0;
  const announcement =
    selectedMark && `${t('faceMaps.markLabel', { number })}, ${formatZone(selectedMark.zone)}`;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const isCompact = layout === 'single';
  const listButton = isCompact && (
    <IconButton
      icon="format-list-numbered"
      accessibilityLabel={t('faceMaps.showMarkList')}
      onPress={() => editor.selectMark(null)}
    />
  );

  return (
    <View style={[styles.panel, layout === 'row' && styles.rowPanel]}>
      {!(isCompact && selectedMark) && <MarkList editor={editor} previousMap={previousMap} />}
      {selectedMark && (
        <View style={styles[layout]}>
          {editor.isReadOnly ? (
            <MarkDetails
              mark={selectedMark}
              number={number}
              listButton={listButton}
              onEditPress={editor.openPaywall}
            />
          ) : (
            <MarkChooser
              editor={editor}
              mark={selectedMark}
              isCompact={isCompact}
              listButton={listButton}
            />
          )}
        </View>
      )}
    </View>
  );
}
