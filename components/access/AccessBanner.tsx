import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccess } from '@/hooks/useAccess';

/** Days left or the read-only state; nothing in full mode. Has no outer margin. */
export function AccessBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const access = useAccess();

  if (access === undefined || access.mode === 'full') return null;
  if (access.mode === 'readOnly') {
    return (
      <Notice
        tone="warning"
        icon="lock"
        text={t('access.readOnly')}
        onPress={() => navigation.navigate('Paywall', { reason: 'readOnly' })}
      />
    );
  }
  return (
    <Notice
      tone="primary"
      icon="timer-sand"
      text={t('access.trialDaysLeft', { count: access.remainingDays })}
      onPress={() => navigation.navigate('Paywall', { reason: 'userRequest' })}
    />
  );
}
