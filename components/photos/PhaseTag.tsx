import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { PhotoPhase } from '@/constants/enums';
import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: SPACING.xs + 1,
    paddingVertical: 3,
    borderRadius: RADII.chip,
    backgroundColor: colors.text,
  },
}));

export function PhaseTag({
  phase,
  style,
}: {
  phase: PhotoPhase;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.tag, style]}>
      <Text variant="chip" color="background" maxFontSizeMultiplier={1}>
        {t(`common.phase.${phase}`)}
      </Text>
    </View>
  );
}
