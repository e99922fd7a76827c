// SCAFFOLD
export function FaceMapEditorScreen(): null {
  return null;
}
