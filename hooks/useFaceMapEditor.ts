import { useNavigation } from '@react-navigation/native';
import { useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { FaceMapPhase } from '@/constants/enums';
import { MAX_MARKS_PER_MAP } from '@/constants/faceMaps';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useAccess } from '@/hooks/useAccess';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useWrite } from '@/hooks/useWrite';
import {
  createDrafts,
  findInvalidMark,
  getMarkErrors,
  parseDrafts,
  type DraftMark,
} from '@/lib/faceMaps/drafts';
import { createEditorState, reduceEditorState, type EditAction } from '@/lib/faceMaps/editorState';
import { saveFaceMaps, type FaceMaps } from '@/lib/faceMaps/faceMaps';

export interface FaceMapEditorModel {
  phase: FaceMapPhase;
  drafts: FaceMaps<DraftMark>;
  /** The marks of `phase`. */
  marks: DraftMark[];
  selectedMark: DraftMark | undefined;
  isReadOnly: boolean;
  hasChanges: boolean;
  canUndo: boolean;
  isSaving: boolean;
  /** Whether the product fields are unfolded. It stays as it is from one mark to the next. */
  isDoseExpanded: boolean;
  setIsDoseExpanded: (isExpanded: boolean) => void;
  switchPhase: (phase: FaceMapPhase) => void;
  selectMark: (markId: number | null) => void;
  /** Opens the Paywall in read-only mode, and refuses a mark above the limit. */
  applyEdit: (action: EditAction) => void;
  openPaywall: () => void;
  /** Saves both maps and closes the screen, or shows the first invalid mark. */
  saveMaps: () => Promise<void>;
}

/** The unsaved drafts of a visit's two maps. Later values of `savedMaps` do not replace them. */
export function useFaceMapEditor(
  visitId: string,
  savedMaps: FaceMaps,
  initialPhase: FaceMapPhase,
): FaceMapEditorModel {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { showMessage } = useFeedback();
  const writeMaps = useWrite(saveFaceMaps);
  const isReadOnly = useAccess()?.mode === 'readOnly';

  const [initialDrafts] = useState(() => createDrafts(savedMaps, formatNumber));
  const [state, dispatch] = useReducer(
    reduceEditorState,
    createEditorState(initialDrafts, initialPhase),
  );
  const [isDoseExpanded, setIsDoseExpanded] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  // A ref, because a second tap can arrive before the state that disables the button renders.
  const isLockedRef = useRef(false);

  const { drafts, phase } = state;
  const marks = drafts[phase];
  const hasChanges = JSON.stringify(drafts) !== JSON.stringify(initialDrafts);
  const releaseDiscardGuard = useDiscardGuard(hasChanges);

  function openPaywall(): void {
    navigation.navigate('Paywall', { reason: 'readOnly' });
  }

  function applyEdit(action: EditAction): void {
    if (isReadOnly) return openPaywall();
    if (action.type === 'add' && marks.length >= MAX_MARKS_PER_MAP) {
      return showMessage({ text: t('faceMaps.markLimitReached') });
    }
    dispatch(action);
  }

  async function saveMaps(): Promise<void> {
    if (isLockedRef.current) return;
    Keyboard.dismiss();
    const invalid = findInvalidMark(drafts);
    if (invalid) {
      dispatch({ type: 'select', phase: invalid.phase, markId: invalid.mark.id });
      return setIsDoseExpanded(getMarkErrors(invalid.mark).note === undefined);
    }

    isLockedRef.current = true;
    setIsSaving(true);
    if (hasChanges && !(await writeMaps(visitId, parseDrafts(drafts))).isSaved) {
      isLockedRef.current = false;
      return setIsSaving(false);
    }
    releaseDiscardGuard();
    navigation.goBack();
  }

  return {
    phase,
    drafts,
    marks,
    selectedMark: marks.find((mark) => mark.id === state.selectedMarkId),
    isReadOnly,
    hasChanges,
    canUndo: state.undoStack.length > 0,
    isSaving,
    isDoseExpanded,
    setIsDoseExpanded,
    switchPhase: (nextPhase) => dispatch({ type: 'select', phase: nextPhase, markId: null }),
    selectMark: (markId) => dispatch({ type: 'select', phase, markId }),
    applyEdit,
    openPaywall,
    saveMaps,
  };
}
