import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChooserScrollView } from '@/components/faceMaps/ChooserScrollView';
import { ColorSwatches } from '@/components/faceMaps/ColorSwatches';
import { DoseFields } from '@/components/faceMaps/DoseFields';
import { DoseToggle } from '@/components/faceMaps/DoseToggle';
import { MarkBadge } from '@/components/faceMaps/MarkBadge';
import { MarkField } from '@/components/faceMaps/MarkField';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Menu } from '@/components/ui/Menu';
import { SelectBox } from '@/components/ui/SelectBox';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import type { FaceMapEditorModel } from '@/hooks/useFaceMapEditor';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import type { MarkChanges } from '@/lib/faceMaps/editorState';
import { FACE_ZONES } from '@/lib/faceMaps/zones';

interface MarkChooserProps {
  editor: FaceMapEditorModel;
  mark: DraftMark;
  /** On a phone the product fields replace the colours and the note, so the chart keeps its room. */
  isCompact: boolean;
  /** Leads back to the list where the chooser replaces it. */
  listButton: ReactNode;
}

export function MarkChooser({
  editor,
  mark,
  isCompact,
  listButton,
}: MarkChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatZone } = useFaceMapLabels();
  const { marks, drafts, isDoseExpanded, applyEdit } = editor;
  const number = marks.indexOf(mark) + 1;
  const updateMark = (changes: MarkChanges): void =>
    applyEdit({ type: 'update', markId: mark.id, changes });

  return (
    <ChooserScrollView>
      <View style={layoutStyles.row}>
        <View accessible role="img" aria-label={t('faceMaps.markLabel', { number })}>
          <MarkBadge number={number} color={mark.color} diameter={MIN_TOUCH_SIZE} />
        </View>
        <View style={layoutStyles.fill}>
          <Menu
            accessibilityLabel={t('faceMaps.zoneLabel', { zone: formatZone(mark.zone) })}
            actions={FACE_ZONES.map((zone) => ({
              title: formatZone(zone),
              isSelected: zone === mark.zone,
              onSelect: () => updateMark({ zone }),
            }))}
          >
            <SelectBox valueText={formatZone(mark.zone)} />
          </Menu>
        </View>
        <IconButton
          icon="delete"
          color="error"
          accessibilityLabel={t('faceMaps.removeMark', { number })}
          onPress={() => applyEdit({ type: 'remove', markId: mark.id })}
        />
      </View>
      {!(isCompact && isDoseExpanded) && (
        <>
          <ColorSwatches value={mark.color} onChange={(color) => updateMark({ color })} />
          <MarkField
            mark={mark}
            field="note"
            isLabelInline
            leadingIcon="note-text-outline"
            onEdit={applyEdit}
          />
        </>
      )}
      <View style={layoutStyles.row}>
        <DoseToggle mark={mark} isExpanded={isDoseExpanded} onChange={editor.setIsDoseExpanded} />
        {listButton}
      </View>
      {isDoseExpanded && (
        <DoseFields
          mark={mark}
          draftMarks={[...drafts.before, ...drafts.after]}
          onEdit={applyEdit}
        />
      )}
    </ChooserScrollView>
  );
}
