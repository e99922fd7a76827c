import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';

/**
 * Asks before the screen closes with changes, by any means, Android's back button included.
 * Call the returned function after a save, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { showConfirmation } = useFeedback();
  const { t } = useTranslation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isReleasedRef.current) return closeScreen();
    showConfirmation({
      title: t('common.discardTitle'),
      text: t('common.discardText'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: closeScreen,
    });
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
