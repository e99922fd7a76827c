import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParams } from '@/app/navigation/routes';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { findRemindedVisitId } from '@/lib/reminders/tappedReminder';

/** Opens the Visit card of each tapped reminder, including the one that launched the app. */
export function useReminderTaps(): void {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();

  function openVisitCard(visitId: string | null): void {
    if (visitId === null) return showMessage({ text: t('reminders.visitDeleted') });
    const params: RootStackParams['Sections'] = {
      screen: 'Schedule',
      params: { screen: 'VisitCard', params: { visitId }, initial: false },
    };
    // Popping the modals lets the discard guard of an open form ask first.
    navigation.dispatch(StackActions.popTo('Sections', params));
  }

  const handleTap = useEffectEvent((identifier: string) => {
    findRemindedVisitId(workspace, identifier).then(openVisitCard, () =>
      showMessage({ text: t('errors.loadFailedTitle') }),
    );
  });

  useEffect(
    () => workspace.services.notifications.subscribeToTaps((identifier) => handleTap(identifier)),
    [workspace],
  );
}
