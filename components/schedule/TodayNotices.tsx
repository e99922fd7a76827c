import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Notice } from '@/components/ui/Notice';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useBackupStatus } from '@/hooks/useBackup';
import { useClockValue } from '@/hooks/useClock';
import { useOverdueVisitCount } from '@/hooks/useSchedule';
import { isBackupPromptDue } from '@/lib/backup/backupStatus';
import type { LocalDate } from '@/utils/localDate';

/** Whether `TodayNotices` shows anything. Undefined until that has loaded. */
export function useHasTodayNotices(today: LocalDate): boolean | undefined {
  const overdueQuery = useOverdueVisitCount(today);
  const { data: status, isPending } = useBackupStatus();
  const isBackupDue = useClockValue(
    (now) => status !== undefined && isBackupPromptDue(status, now),
  );
  if (overdueQuery.isPending || isPending) return undefined;
  return isBackupDue || (overdueQuery.data ?? 0) > 0;
}

/** What needs the user's attention besides today's visits. The parent spaces the notices. */
export function TodayNotices({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const overdueCount = useOverdueVisitCount(today).data ?? 0;
  return (
    <>
      {overdueCount > 0 && (
        <Notice
          tone="warning"
          icon="history"
          text={t('schedule.overdueNotice', { count: overdueCount })}
          onPress={() => openDetail({ name: 'OverdueVisits' })}
        />
      )}
      <BackupPrompt />
    </>
  );
}
