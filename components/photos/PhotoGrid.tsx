import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  renderGroupAction?: (group: PhotoGroup) => ReactNode;
  onPressPhoto: (photo: PhotoItem) => void;
}

type GridRow =
  | { type: 'heading'; key: string; group: PhotoGroup }
  | { type: 'photos'; key: string; photos: PhotoItem[] };

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 140;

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
  renderGroupAction,
  onPressPhoto,
}: PhotoGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { getDateLabel, getProcedureLabel } = usePhotoLabels();
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);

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
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_COLUMN_WIDTH)))
      }
    >
      <FlashList
        data={buildRows(groups, columnCount)}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        // A new photo's group is inserted at the top, where it has to become visible.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.lg }}
      />
    </View>
  );
}
