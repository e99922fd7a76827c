import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFeedback } from '@/contexts/FeedbackContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import {
  useOpenNotificationSettings,
  useReminderPermissionState,
  useReminderPrompt,
} from '@/hooks/useReminderPermission';

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, backgroundColor: colors.warningContainer, borderColor: colors.warning },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
}));

/** For Settings: shown while notifications are denied, or reminders wait for the system prompt. */
export function ReminderPermissionBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const permissionState = useReminderPermissionState();
  const showPrompt = useReminderPrompt();
  const openNotificationSettings = useOpenNotificationSettings();

  function requestPermission(): void {
    showPrompt().catch(() => showMessage({ text: t('reminders.syncFailed') }));
  }

  if (permissionState !== 'denied' && permissionState !== 'needsPrompt') return null;
  const isDenied = permissionState === 'denied';
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Icon name="bell-off" color="warning" />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">{t('reminders.blockedTitle')}</Text>
          <Text variant="secondary">{t('reminders.blockedText')}</Text>
        </View>
      </View>
      <Button
        label={t(isDenied ? 'common.openSystemSettings' : 'reminders.allow')}
        variant="outlined"
        size="compact"
        onPress={isDenied ? openNotificationSettings : requestPermission}
      />
    </Card>
  );
}
