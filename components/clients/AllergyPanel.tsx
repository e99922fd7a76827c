import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface AllergyPanelProps {
  allergies: readonly { substance: string; details: string | null }[];
  contraindications: string | null;
  /** A thinner border and no heading, for use inside a form. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.errorContainer,
    borderWidth: BORDER_WIDTHS.heavy,
    borderColor: colors.errorOutline,
    borderRadius: RADII.card,
  },
  compact: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTHS.regular,
  },
  lines: { flexShrink: 1 },
}));

/** Never truncates. Renders nothing for a client without allergies or contraindications. */
export function AllergyPanel({
  allergies,
  contraindications,
  isCompact = false,
  style,
}: AllergyPanelProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (allergies.length === 0 && contraindications === null) return null;

  const heading = t('common.allergiesAndContraindications');
  const icon = <Icon name="alert" size={20} color="error" />;
  return (
    <View
      role="group"
      aria-label={heading}
      style={[styles.panel, isCompact && styles.compact, style]}
    >
      {isCompact ? (
        icon
      ) : (
        <View style={layoutStyles.row}>
          {icon}
          <Text variant="label" color="error" style={layoutStyles.fill}>
            {heading}
          </Text>
        </View>
      )}
      <View style={styles.lines}>
        {allergies.map(({ substance, details }) => (
          <Text key={substance} variant="secondary">
            <Text variant="secondaryHeavy">{substance}</Text>
            {details !== null && ` – ${details}`}
          </Text>
        ))}
        {contraindications !== null && <Text variant="secondary">{contraindications}</Text>}
      </View>
    </View>
  );
}
