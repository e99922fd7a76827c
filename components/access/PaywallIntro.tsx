import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParams } from '@/app/navigation/routes';
import { FaceMapThumbnail } from '@/components/faceMaps/FaceMapThumbnail';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { MARK_COLORS } from '@/constants/faceMaps';
import { TRIAL_CLIENT_LIMIT } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';

interface PaywallIntroProps {
  reason: RootStackParams['Paywall']['reason'];
  illustrationWidth: number;
}

const ILLUSTRATION_MARKS = [
  { x: 0.42, y: 0.27 },
  { x: 0.58, y: 0.27 },
  { x: 0.5, y: 0.37 },
].map((position) => ({ ...position, color: MARK_COLORS[2] }));

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headline: { flex: 1, gap: SPACING.xs },
  illustration: { padding: 0, overflow: 'hidden' },
});

/** Why the Paywall opened. */
export function PaywallIntro({ reason, illustrationWidth }: PaywallIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.stack}>
      <View style={styles.header}>
        <View style={styles.headline}>
          <Text variant="label" color="textSecondary">
            {t('common.appName')}
          </Text>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.15}>
            {t(`access.headline.${reason}`)}
          </Text>
        </View>
        <Card variant="featured" style={styles.illustration} aria-hidden>
          <FaceMapThumbnail marks={ILLUSTRATION_MARKS} width={illustrationWidth} />
        </Card>
      </View>
      <Text color="textSecondary">
        {t(`access.reason.${reason}`, { limit: TRIAL_CLIENT_LIMIT })}
      </Text>
    </View>
  );
}
