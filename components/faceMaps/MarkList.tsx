import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyMapActions } from '@/components/faceMaps/EmptyMapActions';
import { MarkRow } from '@/components/faceMaps/MarkRow';
import { Icon } from '@/components/ui/Icon';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { FaceMapEditorModel } from '@/hooks/useFaceMapEditor';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import type { PreviousFaceMap } from '@/lib/faceMaps/faceMaps';
import { FACE_ZONES, findFreeAnchor } from '@/lib/faceMaps/zones';

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  addTrigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

/** The marks as a list, through which a screen reader user adds, edits and removes them. */
export function MarkList({
  editor,
  previousMap,
}: {
  editor: FaceMapEditorModel;
  previousMap: PreviousFaceMap | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatZone, formatMarkCount } = useFaceMapLabels();
  const { marks, selectedMark, applyEdit, selectMark } = editor;
  const listRef = useRef<FlashListRef<DraftMark>>(null);
  const selectedIndex = selectedMark ? marks.indexOf(selectedMark) : null;

  useEffect(() => {
    if (selectedIndex === null) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  }, [selectedIndex]);

  return (
    <View style={styles.container}>
      {/* Absolute, so that the list takes only the space that the chooser and keyboard leave. */}
      <View style={StyleSheet.absoluteFill}>
        <View style={styles.header}>
          <Text variant="label" color="textSecondary" role="heading" aria-live="polite">
            {formatMarkCount(marks.length)}
          </Text>
          <Menu
            accessibilityLabel={t('faceMaps.addMark')}
            actions={FACE_ZONES.map((zone) => ({
              title: formatZone(zone),
              onSelect: () => applyEdit({ type: 'add', point: findFreeAnchor(zone, marks) }),
            }))}
          >
            <View style={styles.addTrigger}>
              <Icon name="plus" size={20} />
              <Text variant="label" color="primary">
                {t('faceMaps.addMark')}
              </Text>
            </View>
          </Menu>
        </View>
        {marks.length === 0 ? (
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <EmptyMapActions editor={editor} previousMap={previousMap} />
          </ScrollView>
        ) : (
          <FlashList
            ref={listRef}
            data={marks}
            extraData={selectedMark}
            keyExtractor={(mark) => String(mark.id)}
            // Switching the phase replaces every row, so there is no position to maintain.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            renderItem={({ item: mark, index }) => (
              <MarkRow
                mark={mark}
                number={index + 1}
                isSelected={mark === selectedMark}
                onSelect={selectMark}
                onEdit={applyEdit}
              />
            )}
            ListFooterComponent={
              <Text variant="secondary" color="textSecondary">
                {t(editor.isReadOnly ? 'faceMaps.readOnlyHint' : 'faceMaps.gestureHint')}
              </Text>
            }
          />
        )}
      </View>
    </View>
  );
}
