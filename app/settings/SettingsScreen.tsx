import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { SubscriptionCard } from '@/components/access/SubscriptionCard';
import { BackupCard } from '@/components/backup/BackupCard';
import { ExportClientsRow } from '@/components/csvExport/ExportClientsRow';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRowButton } from '@/components/ui/ListRow';
import { ResponsiveColumns } from '@/components/ui/ResponsiveColumns';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWriteGuard } from '@/hooks/useWrite';

export function SettingsScreen({ navigation }: SectionScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const guardWrite = useWriteGuard();
  return (
    <ScrollView contentContainerStyle={layoutStyles.screenContent}>
      <SectionTitle title={t('sections.Settings')} />
      <ReminderPermissionBanner />
      <ResponsiveColumns
        leading={
          <>
            <BackupCard />
            <ThemePicker />
            <PreferencesGroup />
          </>
        }
        trailing={
          <>
            <SubscriptionCard />
            <SettingsGroup title={t('settings.data')}>
              <ListRowButton
                icon="account-arrow-down"
                label={t('settings.importClients')}
                onPress={() => guardWrite(() => rootNavigation.navigate('ClientImport'))}
              />
              <ExportClientsRow />
              <ListRowButton
                icon="shield-lock"
                label={t('settings.about.title')}
                onPress={() => navigation.navigate('About')}
              />
            </SettingsGroup>
          </>
        }
      />
    </ScrollView>
  );
}
