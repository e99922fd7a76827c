// SCAFFOLD
/** Rendered outside navigation and without a workspace, when the database does not open. */
export function RecoveryScreen(_props: { error: unknown; onRetry: () => void }): null {
  return null;
}
