import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhaseTag } from '@/components/photos/PhaseTag';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface PhotoTileProps {
  photo: PhotoItem;
  isSelected?: boolean;
  onPress: (photo: PhotoItem) => void;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDashed?: boolean;
  onPress: () => void;
}

const useStyles = createThemedStyles((colors) => ({
  tile: { aspectRatio: 1, borderRadius: RADII.control },
  photo: { backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  tag: { position: 'absolute', left: 0, bottom: 0 },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    borderWidth: BORDER_WIDTHS.heavy,
    borderColor: colors.primary,
    borderRadius: RADII.control,
  },
  check: { padding: SPACING.xs / 2, backgroundColor: colors.primary },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
  },
  dashed: { borderStyle: 'dashed' },
  solid: { backgroundColor: colors.surface },
  actionLabel: { fontSize: 12, lineHeight: 15 },
}));

/** A square thumbnail as wide as its parent. */
export function PhotoTile({ photo, isSelected, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { describePhoto } = usePhotoLabels();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={describePhoto(photo)}
      onPress={() => onPress(photo)}
      style={[styles.tile, styles.photo]}
    >
      <PhotoImage filePath={photo.filePath} isThumbnail />
      {isSelected && (
        <View style={styles.selection}>
          <View style={styles.check}>
            <Icon name="check-bold" size={18} color="onPrimary" />
          </View>
        </View>
      )}
      <PhaseTag phase={photo.phase} style={styles.tag} />
    </Touchable>
  );
}

/** A button in the shape of a `PhotoTile`. */
export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  isDashed = false,
  onPress,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, styles.action, isDashed ? styles.dashed : styles.solid]}
    >
      <Icon name={icon} size={26} />
      <Text
        variant="secondaryStrong"
        color="primary"
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.actionLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}
