import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

const SOURCES = [
  { name: 'spreadsheet', icon: 'table' },
  { name: 'contacts', icon: 'contacts' },
  { name: 'salon', icon: 'store' },
] as const;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  sources: { gap: SPACING.lg, padding: SPACING.lg },
  source: { flexDirection: 'row', gap: SPACING.md },
});

export function ImportIntro({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView
        contentContainerStyle={[layoutStyles.formContent, styles.content]}
        alwaysBounceVertical={false}
      >
        <View>
          <EmptyState
            isInline
            icon="file-import"
            title={t('clientImport.intro.title')}
            text={t('clientImport.intro.text')}
          />
        </View>
        <Card style={styles.sources}>
          {SOURCES.map(({ name, icon }) => (
            <View key={name} accessible style={styles.source}>
              <Icon name={icon} />
              <View style={layoutStyles.fill}>
                <Text variant="bodyStrong">{t(`clientImport.intro.${name}Title`)}</Text>
                <Text variant="secondary" color="textSecondary">
                  {t(`clientImport.intro.${name}Text`)}
                </Text>
              </View>
            </View>
          ))}
        </Card>
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('clientImport.intro.limits')}
        </Text>
      </ScrollView>
      <ModalFooter>
        <Button icon="folder-open" label={t('clientImport.chooseFile')} onPress={onPickFile} />
      </ModalFooter>
    </>
  );
}
