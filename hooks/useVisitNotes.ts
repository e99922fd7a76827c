import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import * as v from 'valibot';

import { useServices } from '@/contexts/ServicesContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useWrite, useWriteGuard } from '@/hooks/useWrite';
import type { Visit } from '@/lib/database/schema';
import type { MessageKey } from '@/lib/i18n';
import { optionalTextSchema } from '@/lib/validation';
import { updateVisitNote, type NoteField } from '@/lib/visits/visits';

export interface NoteDraft {
  storedNote: string | null;
  /** Null while the note is not being edited. */
  text: string | null;
  isUnsaved: boolean;
  /** Set when the text is invalid or its last save failed. It then waits for the user. */
  errorKey: MessageKey | null;
  startEditing: () => void;
  changeText: (text: string) => void;
  /** Saves with the editor left open, unless there is an error. */
  autosave: () => void;
  /** Saves and closes the editor. If the text is not saved, the editor stays open with it. */
  finishEditing: () => Promise<void>;
}

export interface VisitNotes extends Record<NoteField, NoteDraft> {
  autosave: () => void;
  /** Finishes each open editor that has no error. */
  finishEditing: () => void;
}

/** The pause in typing after which a note is saved. */
const AUTOSAVE_DELAY_MS = 1000;

function useNoteDraft(visit: Visit, field: NoteField): NoteDraft {
  const { device } = useServices();
  const guardWrite = useWriteGuard();
  const writeNote = useWrite(updateVisitNote);
  const [text, setText] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const storedNote = visit[field];
  const parsed = v.safeParse(optionalTextSchema, text ?? '');
  const isUnsaved = text !== null && parsed.output !== storedNote;
  // Schemas build their messages with `checkKey`.
  const issueKey = parsed.issues?.[0].message as MessageKey | undefined;
  const errorKey = issueKey ?? (isUnsaved && hasSaveFailed ? 'visits.noteNotSaved' : null);

  async function saveText(): Promise<boolean> {
    if (!isUnsaved) return true;
    if (!parsed.success) return false;
    const { isSaved } = await writeNote(visit.id, field, parsed.output);
    setHasSaveFailed(!isSaved);
    return isSaved;
  }

  async function finishEditing(): Promise<void> {
    const isSaved = await saveText();
    // Text typed during the save keeps the editor open.
    if (isSaved) setText((latestText) => (latestText === text ? null : latestText));
  }

  function startEditing(): void {
    setHasSaveFailed(false);
    setText(storedNote ?? '');
  }

  function autosave(): void {
    if (errorKey === null) void saveText();
  }

  const autosaveLatestText = useEffectEvent(autosave);
  useEffect(() => {
    if (!isUnsaved) return;
    const timeoutId = setTimeout(() => autosaveLatestText(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text, isUnsaved]);
  useEffect(() => device.subscribeToSuspend(() => autosaveLatestText()), [device]);
  // Covers an unmount without a `beforeRemove` event, as after an error caught by the boundary.
  useEffect(() => () => autosaveLatestText(), []);

  return {
    storedNote,
    text,
    isUnsaved,
    errorKey,
    startEditing: () => guardWrite(startEditing),
    changeText: setText,
    autosave,
    finishEditing,
  };
}

/**
 * Edits both notes of `visit` in place. Text is saved after a pause in typing, when the app is
 * suspended and before the screen is left. Text that cannot be saved is discarded only on request.
 */
export function useVisitNotes(visit: Visit): VisitNotes {
  const navigation = useNavigation();
  const noteBefore = useNoteDraft(visit, 'noteBefore');
  const noteAfter = useNoteDraft(visit, 'noteAfter');
  const drafts = [noteBefore, noteAfter];
  const hasError = drafts.some((draft) => draft.errorKey !== null);

  function finishEditing(): void {
    for (const draft of drafts) {
      if (draft.errorKey === null) void draft.finishEditing();
    }
  }

  const handleBlur = useEffectEvent(finishEditing);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  useDiscardGuard(hasError);

  // Leaving waits for the save. Only the latest attempt continues, and none after a failed save.
  const pendingActionRef = useRef<NavigationAction>(null);
  const isSavePending = !hasError && drafts.some((draft) => draft.isUnsaved);
  usePreventRemove(isSavePending, ({ data }) => {
    pendingActionRef.current = data.action;
    finishEditing();
  });
  useEffect(() => {
    const action = pendingActionRef.current;
    if (action === null || isSavePending) return;
    pendingActionRef.current = null;
    if (!hasError) navigation.dispatch(action);
  }, [isSavePending, hasError, navigation]);

  return {
    noteBefore,
    noteAfter,
    autosave: () => drafts.forEach((draft) => draft.autosave()),
    finishEditing,
  };
}
