import type { FaceMapPhase } from '@/constants/enums';
import { MARK_COLORS } from '@/constants/faceMaps';
import { EMPTY_MARK_DETAILS, type DraftMark, type MarkTextField } from '@/lib/faceMaps/drafts';
import type { FaceMaps } from '@/lib/faceMaps/faceMaps';
import type { MarkInput } from '@/lib/faceMaps/markSchema';
import { suggestZone, type ChartPoint } from '@/lib/faceMaps/zones';

/** What Undo restores. It includes the phase, so that an undone change is always on screen. */
interface Snapshot {
  drafts: FaceMaps<DraftMark>;
  phase: FaceMapPhase;
  selectedMarkId: number | null;
}

export interface EditorState extends Snapshot {
  undoStack: Snapshot[];
  /** The mark and field of the last keystroke. Consecutive keystrokes there are one undo step. */
  typingKey: string | null;
  lastColor: string;
  nextMarkId: number;
}

type CopiedMark = Pick<MarkInput, 'x' | 'y' | 'zone' | 'color'>;
export type MarkChanges = Partial<Omit<MarkInput, 'x' | 'y'>>;

/** An action that changes the current map, which read-only mode refuses. */
export type EditAction =
  | { type: 'add'; point: ChartPoint }
  | { type: 'move'; markId: number; point: ChartPoint }
  | { type: 'update'; markId: number; changes: MarkChanges }
  | { type: 'setText'; markId: number; field: MarkTextField; text: string }
  | { type: 'remove'; markId: number }
  | { type: 'copy'; marks: CopiedMark[] }
  | { type: 'undo' };

type EditorAction = EditAction | { type: 'select'; phase: FaceMapPhase; markId: number | null };

export function createEditorState(drafts: FaceMaps<DraftMark>, phase: FaceMapPhase): EditorState {
  return {
    drafts,
    phase,
    selectedMarkId: null,
    undoStack: [],
    typingKey: null,
    lastColor: drafts[phase].at(-1)?.color ?? MARK_COLORS[0],
    nextMarkId: drafts.before.length + drafts.after.length,
  };
}

function replaceMarks(
  state: EditorState,
  marks: DraftMark[],
  typingKey: string | null = null,
): EditorState {
  const { drafts, phase, selectedMarkId, undoStack } = state;
  const continuesTyping = typingKey !== null && typingKey === state.typingKey;
  return {
    ...state,
    drafts: { ...drafts, [phase]: marks },
    undoStack: continuesTyping ? undoStack : [...undoStack, { drafts, phase, selectedMarkId }],
    typingKey,
  };
}

function mapMark(
  state: EditorState,
  markId: number,
  change: (mark: DraftMark) => DraftMark,
): DraftMark[] {
  return state.drafts[state.phase].map((mark) => (mark.id === markId ? change(mark) : mark));
}

function addMark(state: EditorState, { x, y }: ChartPoint): EditorState {
  const marks = state.drafts[state.phase];
  const { product, lotNumber, amountUnit } = marks.at(-1) ?? EMPTY_MARK_DETAILS;
  const mark: DraftMark = {
    ...EMPTY_MARK_DETAILS,
    id: state.nextMarkId,
    x,
    y,
    zone: suggestZone(x, y),
    color: state.lastColor,
    product,
    lotNumber,
    amountUnit,
  };
  return {
    ...replaceMarks(state, [...marks, mark]),
    selectedMarkId: mark.id,
    nextMarkId: mark.id + 1,
  };
}

/** A suggested zone follows the mark; a zone that the user chose stays. */
function moveMark(mark: DraftMark, { x, y }: ChartPoint): DraftMark {
  const isZoneSuggested = mark.zone === suggestZone(mark.x, mark.y);
  return { ...mark, x, y, zone: isZoneSuggested ? suggestZone(x, y) : mark.zone };
}

/** Products, amounts and lots are left out, so that no dose is counted twice. */
function copyMarks(state: EditorState, sourceMarks: CopiedMark[]): EditorState {
  const marks = sourceMarks.map(({ x, y, zone, color }, index) => ({
    ...EMPTY_MARK_DETAILS,
    id: state.nextMarkId + index,
    x,
    y,
    zone,
    color,
  }));
  return { ...replaceMarks(state, marks), nextMarkId: state.nextMarkId + marks.length };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'select':
      return { ...state, phase: action.phase, selectedMarkId: action.markId, typingKey: null };
    case 'add':
      return addMark(state, action.point);
    case 'move': {
      const marks = mapMark(state, action.markId, (mark) => moveMark(mark, action.point));
      return replaceMarks(state, marks);
    }
    case 'update': {
      const marks = mapMark(state, action.markId, (mark) => ({ ...mark, ...action.changes }));
      return { ...replaceMarks(state, marks), lastColor: action.changes.color ?? state.lastColor };
    }
    case 'setText': {
      const { markId, field, text } = action;
      const marks = mapMark(state, markId, (mark) => ({ ...mark, [field]: text }));
      return replaceMarks(state, marks, `${markId}:${field}`);
    }
    case 'remove': {
      const marks = state.drafts[state.phase].filter((mark) => mark.id !== action.markId);
      const selectedMarkId = state.selectedMarkId === action.markId ? null : state.selectedMarkId;
      return { ...replaceMarks(state, marks), selectedMarkId };
    }
    case 'copy':
      return copyMarks(state, action.marks);
    case 'undo':
      return {
        ...state,
        ...state.undoStack.at(-1),
        undoStack: state.undoStack.slice(0, -1),
        typingKey: null,
      };
  }
}
