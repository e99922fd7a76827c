import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { AccessDeniedError, assertWriteAccess } from '@/lib/access/access';
import { getErrorMessageKey } from '@/lib/errors';
import type { Workspace } from '@/lib/workspace';

export type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

/** Returns a function that shows a failed write: the Paywall if it was denied, else a message. */
export function useWriteErrorHandler(): (error: unknown) => void {
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof AccessDeniedError) {
        navigation.navigate('Paywall', { reason: error.reason });
      } else {
        showMessage({ text: t(getErrorMessageKey(error, 'errors.saveFailed')) });
      }
    },
    [navigation, showMessage, t],
  );
}

/**
 * Binds a write function from lib/ to the workspace. The result never rejects: a failure is shown
 * to the user and reported as `isSaved: false`. It is stable while `write` is.
 */
export function useWrite<Arguments extends unknown[], Value>(
  write: (workspace: Workspace, ...writeArguments: Arguments) => Promise<Value>,
): (...writeArguments: Arguments) => Promise<WriteResult<Value>> {
  const workspace = useWorkspace();
  const handleWriteError = useWriteErrorHandler();
  return useCallback(
    (...writeArguments) =>
      write(workspace, ...writeArguments).then(
        (value) => ({ isSaved: true, value }),
        (error: unknown) => {
          handleWriteError(error);
          return { isSaved: false };
        },
      ),
    [workspace, write, handleWriteError],
  );
}

/**
 * Returns a stable function for controls that lead to a write, such as opening a form. It runs
 * `action` when that write would be permitted, and opens the Paywall otherwise.
 */
export function useWriteGuard(): (
  action: () => void,
  options?: { addedClientCount: number },
) => void {
  const workspace = useWorkspace();
  const handleWriteError = useWriteErrorHandler();
  return useCallback(
    (action, options) => {
      assertWriteAccess(workspace, options?.addedClientCount).then(action, handleWriteError);
    },
    [workspace, handleWriteError],
  );
}
