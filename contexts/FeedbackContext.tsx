import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm?: () => void;
}

interface FeedbackActions {
  /** Shows a snackbar, or hides it when `message` is null. It replaces the previous one. */
  showMessage: (message: Message | null) => void;
  /** Shows a dialog, or hides it when `confirmation` is null. */
  showConfirmation: (confirmation: Confirmation | null) => void;
}

interface FeedbackState {
  message: Message | null;
  confirmation: Confirmation | null;
}

const FeedbackActionsContext = createContext<FeedbackActions | null>(null);
const FeedbackStateContext = createContext<FeedbackState | null>(null);

/** Holds the current snackbar and dialog; `FeedbackOverlay` draws them. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, showMessage] = useState<Message | null>(null);
  const [confirmation, showConfirmation] = useState<Confirmation | null>(null);
  const actions = useMemo(() => ({ showMessage, showConfirmation }), []);
  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ message, confirmation }}>{children}</FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

export function useFeedback(): FeedbackActions {
  return useRequiredContext(FeedbackActionsContext, 'FeedbackActionsContext');
}

export function useFeedbackState(): FeedbackState {
  return useRequiredContext(FeedbackStateContext, 'FeedbackStateContext');
}
