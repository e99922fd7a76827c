import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';

const BENEFITS = ['unlimited', 'offline', 'readable'] as const;

export function PaywallBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.stack}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={layoutStyles.row}>
          <Icon name="checkbox-marked" />
          <Text variant="bodyStrong" style={layoutStyles.fill}>
            {t(`access.benefit.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
