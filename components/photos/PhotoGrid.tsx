import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RetainedScrollProps } from '@/components/clients/useRetainedScroll';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoGroup, PhotoItem } from '@/lib/photos/photoQueries';
import { splitIntoChunks } from '@/utils/arrays';

interface PhotoGridProps {
  groups: PhotoGroup[];
  /** Makes the grid a single choice, with this photo marked. */
  selectedPhotoId?: string;
  header?: ReactElement;
  emptyView?: ReactElement;
  /** The safe-area inset, where the screen around the grid does not apply it. */
  bottomInset?: number;
  scrollProps?: RetainedScrollProps;
  renderGroupAction?: (group: PhotoGroup) => ReactNode;
  onPressPhoto: (photo: PhotoItem) => void;
}

type GridRow =
  | { type: 'heading'; key: string; group: PhotoGroup }
  | { type: 'photos'; key: string; photos: PhotoItem[] };

/** The window decides, because measuring the grid first would lay out its rows twice. */
const FOUR_COLUMN_MIN_WINDOW_WIDTH = 600;
/** About one row beyond each edge, because every thumbnail is decoded from a full-size JPEG. */
const DRAW_DISTANCE = 200;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  heading: { minHeight: MIN_TOUCH_SIZE + SPACING.sm, paddingVertical: SPACING.xs },
  photos: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
});

function buildRows(groups: PhotoGroup[], columnCount: number): GridRow[] {
  return groups.flatMap((group): GridRow[] => [
    { type: 'heading', key: group.key, group },
    ...splitIntoChunks(group.photos, columnCount).map((photos, rowIndex) => ({
      type: 'photos' as const,
      key: `${group.key}/${rowIndex}`,
      photos,
    })),
  ]);
}

/** A virtualised grid of photos under the headings of their groups. */
export function PhotoGrid({
  groups,
  selectedPhotoId,
  header,
  emptyView,
  bottomInset = 0,
  scrollProps,
  renderGroupAction,
  onPressPhoto,
}: PhotoGridProps): ReactElement {
  const { getDateLabel, getProcedureLabel } = usePhotoLabels();
  const columnCount = useWindowDimensions().width < FOUR_COLUMN_MIN_WINDOW_WIDTH ? 3 : 4;

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={[layoutStyles.row, styles.heading]}>
          <View accessible role="heading" style={layoutStyles.fill}>
            <Text variant="bodyStrong">{getProcedureLabel(row.group)}</Text>
            <Text variant="secondary" color="textSecondary">
              {getDateLabel(row.group)}
            </Text>
          </View>
          {renderGroupAction?.(row.group)}
        </View>
      );
    }
    // Cells are keyed by column, so that a recycled row reuses its image views.
    const cells = Array.from({ length: columnCount }, (_, columnIndex) => row.photos[columnIndex]);
    return (
      <View style={styles.photos}>
        {cells.map((photo, columnIndex) => (
          <View key={columnIndex} style={layoutStyles.fill}>
            {photo && (
              <PhotoTile
                photo={photo}
                isSelected={
                  selectedPhotoId === undefined ? undefined : photo.id === selectedPhotoId
                }
                onPress={onPressPhoto}
              />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={buildRows(groups, columnCount)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      // A new photo's group is inserted at the top, where it has to become visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + SPACING.lg }}
    />
  );
}
