import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useWriteGuard } from '@/hooks/useWrite';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { suggestRepeatStartAt } from '@/lib/visits/visitTimes';
import { getDatePart, getTimePart, toLocalDateTime } from '@/utils/localDate';

export function BookAgainButton({
  details: { visit, procedure },
}: {
  details: VisitDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const guardWrite = useWriteGuard();

  function openForm(): void {
    const now = toLocalDateTime(clock.getNow());
    const startAt = suggestRepeatStartAt(visit.startAt, procedure.repeatDays, now);
    navigation.navigate('VisitEdit', {
      clientId: visit.clientId,
      // An archived procedure is no longer offered, so the form asks for another.
      procedureId: procedure.archived ? undefined : procedure.id,
      date: getDatePart(startAt),
      time: getTimePart(startAt),
    });
  }

  return (
    <Button
      variant={visit.status === 'planned' ? 'outlined' : 'primary'}
      size="compact"
      icon="calendar-refresh"
      label={t('visits.bookAgain')}
      onPress={() => guardWrite(openForm)}
    />
  );
}
