import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PALETTES, THEME_NAMES, type Palette } from '@/constants/palettes';
import { BORDER_WIDTHS, createHardShadow, RADII, SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import { useWrite } from '@/hooks/useWrite';
import { updateAppearance } from '@/lib/settings/settings';

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, gap: SPACING.xs, padding: 6 },
  preview: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: 1, borderRadius: RADII.control },
  previewCard: { height: 18, marginRight: SPACING.xs, borderWidth: BORDER_WIDTHS.regular },
  previewButton: { width: '55%', height: 10 },
});

/** A miniature card and button in the colours of `palette`. */
function ThemePreview({ palette }: { palette: Palette }): ReactElement {
  const screenColors = { backgroundColor: palette.background, borderColor: palette.outlineVariant };
  const cardColors = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    boxShadow: createHardShadow(palette.shadow),
  };
  return (
    <View style={[styles.preview, screenColors]}>
      <View style={[styles.previewCard, cardColors]} />
      <View style={[styles.previewButton, { backgroundColor: palette.primary }]} />
    </View>
  );
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = useSettings().theme;
  const saveAppearance = useWrite(updateAppearance);
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textSecondary" role="heading">
        {t('settings.theme')}
      </Text>
      <View role="radiogroup" aria-label={t('settings.theme')} style={styles.tiles}>
        {THEME_NAMES.map((theme) => (
          <TouchableCard
            key={theme}
            role="radio"
            aria-label={t(`settings.themeName.${theme}`)}
            aria-checked={theme === selectedTheme}
            variant={theme === selectedTheme ? 'selected' : 'plain'}
            onPress={() => void saveAppearance({ theme })}
            style={styles.tile}
          >
            <ThemePreview palette={PALETTES[theme]} />
            <Text variant="secondaryStrong" isCentered>
              {t(`settings.themeName.${theme}`)}
            </Text>
          </TouchableCard>
        ))}
      </View>
    </View>
  );
}
