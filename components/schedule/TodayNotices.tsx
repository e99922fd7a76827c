import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Notice } from '@/components/ui/Notice';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useOverdueVisitCount } from '@/hooks/useSchedule';
import type { LocalDate } from '@/utils/localDate';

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
