import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { VisitStatus } from '@/constants/enums';

const STATUS_APPEARANCE: Record<VisitStatus, { tone: Tone; icon: IconName }> = {
  planned: { tone: 'primary', icon: 'clock-outline' },
  completed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function StatusChip({ status }: { status: VisitStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`common.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
