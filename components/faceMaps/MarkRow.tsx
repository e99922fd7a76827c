import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkBadge } from '@/components/faceMaps/MarkBadge';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import { isMarkValid, type DraftMark } from '@/lib/faceMaps/drafts';
import type { EditAction } from '@/lib/faceMaps/editorState';

interface MarkRowProps {
  mark: DraftMark;
  number: number;
  isSelected: boolean;
  onSelect: (markId: number) => void;
  onEdit: (action: EditAction) => void;
}

const BADGE_DIAMETER = 28;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
  },
  selectedRow: { borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));

export const MarkRow = memo(function MarkRow({
  mark,
  number,
  isSelected,
  onSelect,
  onEdit,
}: MarkRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatZone, formatColor, formatDose } = useFaceMapLabels();
  const zoneText = formatZone(mark.zone);
  const doseText = formatDose(mark);
  const errorText = isMarkValid(mark) ? '' : t('faceMaps.markInvalid');
  const labelParts = [
    t('faceMaps.markLabel', { number }),
    zoneText,
    doseText,
    mark.note,
    errorText,
    formatColor(mark.color),
  ];
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={labelParts.filter((part) => part !== '').join(', ')}
        onPress={() => onSelect(mark.id)}
        style={styles.content}
      >
        <MarkBadge number={number} color={mark.color} diameter={BADGE_DIAMETER} />
        <View style={layoutStyles.fill}>
          <Text variant={isSelected ? 'bodyHeavy' : 'bodyStrong'}>{zoneText}</Text>
          {doseText !== '' && (
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {doseText}
            </Text>
          )}
          {mark.note !== '' && (
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {mark.note}
            </Text>
          )}
          {errorText !== '' && (
            <Text variant="secondaryStrong" color="error">
              {errorText}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        accessibilityLabel={t('faceMaps.removeMark', { number })}
        onPress={() => onEdit({ type: 'remove', markId: mark.id })}
      />
    </View>
  );
});
