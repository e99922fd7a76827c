import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlGroup } from '@/components/photos/PhotoStage';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PHOTO_PHASES, type PhotoPhase } from '@/constants/enums';
import type { ColorName } from '@/constants/palettes';
import { CONTROL_HEIGHT, SPACING } from '@/constants/tokens';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface ViewerControlsProps {
  photo: PhotoItem;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (indexOffset: -1 | 1) => void;
  onRetag: (phase: PhotoPhase) => void;
  /** Absent when the client has no other photo. */
  onCompare?: () => void;
  onMove: () => void;
  onDelete: () => void;
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  toolbarButton: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
  },
});

function ToolbarButton({
  icon,
  label,
  color = 'primary',
  onPress,
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.toolbarButton}>
      <Icon name={icon} color={color} />
      <Text variant="chip" color={color} isCentered maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The current photo's caption between the paging buttons, its tag, and its actions. */
export function ViewerControls({
  photo,
  hasPrevious,
  hasNext,
  onStep,
  onRetag,
  onCompare,
  onMove,
  onDelete,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { getDateLabel, getProcedureLabel } = usePhotoLabels();
  return (
    <>
      <ControlGroup>
        <View style={layoutStyles.row}>
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('photos.viewer.previous')}
            isDisabled={!hasPrevious}
            onPress={() => onStep(-1)}
          />
          <View accessible aria-live="polite" style={layoutStyles.fill}>
            <Text variant="bodyHeavy" isCentered>
              {getProcedureLabel(photo)}
            </Text>
            <Text variant="secondary" color="textSecondary" isCentered>
              {getDateLabel(photo)}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t('photos.viewer.next')}
            isDisabled={!hasNext}
            onPress={() => onStep(1)}
          />
        </View>
      </ControlGroup>
      <ControlGroup>
        <SegmentedControl
          accessibilityLabel={t('photos.viewer.tag')}
          options={PHOTO_PHASES.map((phase) => ({
            value: phase,
            label: t(`common.phase.${phase}`),
          }))}
          value={photo.phase}
          onChange={onRetag}
        />
      </ControlGroup>
      <ControlGroup>
        <View style={styles.toolbar}>
          {onCompare && (
            <ToolbarButton icon="compare" label={t('photos.compare.title')} onPress={onCompare} />
          )}
          <ToolbarButton
            icon="calendar-arrow-right"
            label={t('photos.viewer.move')}
            onPress={onMove}
          />
          <ToolbarButton
            icon="delete"
            color="error"
            label={t('common.delete')}
            onPress={onDelete}
          />
        </View>
      </ControlGroup>
    </>
  );
}
