import { useCallback, type ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Snackbar } from '@/components/ui/Snackbar';
import { useFeedback, useFeedbackState } from '@/contexts/FeedbackContext';

/** Draws the current snackbar and dialog. Only the topmost root screen renders it. */
export function FeedbackOverlay(): ReactElement {
  const { message, confirmation } = useFeedbackState();
  const { showMessage, showConfirmation } = useFeedback();
  const hideMessage = useCallback(() => showMessage(null), [showMessage]);
  return (
    <>
      {message && <Snackbar message={message} onClose={hideMessage} />}
      {confirmation && (
        <ConfirmationDialog confirmation={confirmation} onClose={() => showConfirmation(null)} />
      )}
    </>
  );
}
