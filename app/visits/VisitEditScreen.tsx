import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { VisitForm, type SavedVisit } from '@/components/visits/VisitForm';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useProcedure } from '@/hooks/useProcedures';
import { useVisit } from '@/hooks/useVisits';
import { buildExistingVisitInput, buildNewVisitInput } from '@/lib/visits/visitInput';
import { formatVisitDate } from '@/lib/visits/visitTimes';
import { getDatePart } from '@/utils/localDate';

type VisitEditProps = ModalScreenProps<'VisitEdit'>;

function revealInSchedule(
  navigation: VisitEditProps['navigation'],
  { id, startAt }: SavedVisit,
): void {
  navigation.popTo('Sections', {
    screen: 'Schedule',
    params: { revealedVisit: { id, date: getDatePart(startAt) } },
  });
}

/** Returns a function that states a saved visit's start and offers to show it in Schedule. */
function useStartAnnouncement(
  navigation: VisitEditProps['navigation'],
): (messageKey: 'visits.booked' | 'visits.moved', savedVisit: SavedVisit) => void {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const formats = useFormats();
  const today = useToday();
  return (messageKey, savedVisit) =>
    showMessage({
      text: t(messageKey, {
        date: formatVisitDate(formats, savedVisit.startAt, today),
        time: formats.formatTime(savedVisit.startAt),
      }),
      action: { label: t('visits.show'), onPress: () => revealInSchedule(navigation, savedVisit) },
    });
}

function NewVisit({ navigation, route: { params } }: VisitEditProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useCurrentMinute();
  const reminderOffsetMin = useSettings().defaultReminderMin;
  const announceStart = useStartAnnouncement(navigation);
  const procedureQuery = useProcedure(params.procedureId);
  const procedure = params.procedureId === undefined ? null : procedureQuery.data;

  function closeForm(savedVisit: SavedVisit): void {
    // Only Schedule opens the form without a client.
    if (params.clientId === undefined) return revealInSchedule(navigation, savedVisit);
    navigation.goBack();
    announceStart('visits.booked', savedVisit);
  }

  if (procedure === undefined) {
    return (
      <ModalScreen title={t('visits.newTitle')} onClose={() => navigation.goBack()}>
        <QueryView query={procedureQuery}>{() => null}</QueryView>
      </ModalScreen>
    );
  }
  const initialInput = buildNewVisitInput(
    { ...params, now, procedure, reminderOffsetMin },
    formats,
  );
  return <VisitForm visit={null} initialInput={initialInput} params={params} onSaved={closeForm} />;
}

function ExistingVisit({
  navigation,
  route: { params },
  visitId,
}: VisitEditProps & { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const announceStart = useStartAnnouncement(navigation);
  const visitQuery = useVisit(visitId);
  const visit = visitQuery.data;

  if (!visit) {
    return (
      <ModalScreen title={t('visits.editTitle')} onClose={() => navigation.goBack()}>
        <QueryView query={visitQuery}>
          {() => <DeletedRecordState title={t('visits.deletedTitle')} />}
        </QueryView>
      </ModalScreen>
    );
  }
  return (
    <VisitForm
      visit={visit}
      initialInput={buildExistingVisitInput(visit, formats)}
      params={params}
      onSaved={(savedVisit) => {
        navigation.goBack();
        const isMoved = getDatePart(savedVisit.startAt) !== getDatePart(visit.startAt);
        if (isMoved) announceStart('visits.moved', savedVisit);
      }}
    />
  );
}

export function VisitEditScreen(props: VisitEditProps): ReactElement {
  const { visitId } = props.route.params;
  if (visitId === undefined) return <NewVisit {...props} />;
  return <ExistingVisit {...props} visitId={visitId} />;
}
