import { StackActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetailRoute, RootStackParams } from '@/app/navigation/routes';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { findRemindedVisitId } from '@/lib/reminders/tappedReminder';

/** The key of Schedule's stack, if no modal is open and another visit's card is on top of it. */
function findStackWithOtherVisit(
  rootState: NavigationState | undefined,
  visitId: string,
): string | undefined {
  const sectionRoutes = rootState?.routes.at(-1)?.state?.routes;
  const stack = sectionRoutes?.find(({ name }) => name === 'Schedule')?.state as
    NavigationState | undefined;
  const topRoute = stack?.routes.at(-1) as DetailRoute | undefined;
  return topRoute?.name === 'VisitCard' && topRoute.params.visitId !== visitId
    ? stack?.key
    : undefined;
}

/** Opens the Visit card of each tapped reminder, including the one that launched the app. */
export function useReminderTaps(): void {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();

  function openVisitCard(visitId: string | null): void {
    if (visitId === null) return showMessage({ text: t('reminders.visitDeleted') });
    // Navigating would reuse that card's screen, and lose a note that it could not save.
    const target = findStackWithOtherVisit(navigation.getState(), visitId);
    if (target) navigation.dispatch({ ...StackActions.push('VisitCard', { visitId }), target });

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
