import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { Card } from '@/components/ui/Card';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ResponsiveColumns } from '@/components/ui/ResponsiveColumns';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/tokens';

type PrivacyTopic = 'stored' | 'location' | 'backup' | 'network';

const TOPIC_ICONS: Record<PrivacyTopic, IconName> = {
  stored: 'folder-account',
  location: 'cellphone-lock',
  backup: 'shield-alert',
  network: 'cloud-off-outline',
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  appIcon: { width: 56, height: 56, borderRadius: RADII.card },
});

function PrivacyCard({ topic }: { topic: PrivacyTopic }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <Icon name={TOPIC_ICONS[topic]} />
        <Text variant="bodyHeavy" role="heading" style={layoutStyles.fill}>
          {t(`settings.about.${topic}Title`)}
        </Text>
      </View>
      <Text>{t(`settings.about.${topic}Text`)}</Text>
    </Card>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={layoutStyles.screenContent}>
      <DetailHeader title={t('settings.about.title')} />
      <Card variant="featured" style={styles.card}>
        <View style={styles.identity}>
          <Image
            source={require('@/assets/icon.png')}
            accessibilityLabel=""
            style={styles.appIcon}
          />
          <View>
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('settings.about.version', { version: appConfig.expo.version })}
            </Text>
          </View>
        </View>
        <Text variant="bodyStrong">{t('settings.about.summary')}</Text>
      </Card>
      <ResponsiveColumns
        leading={
          <>
            <PrivacyCard topic="stored" />
            <PrivacyCard topic="location" />
          </>
        }
        trailing={
          <>
            <PrivacyCard topic="backup" />
            <PrivacyCard topic="network" />
          </>
        }
      />
    </ScrollView>
  );
}
