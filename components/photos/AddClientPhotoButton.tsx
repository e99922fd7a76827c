// SCAFFOLD
/** An outlined 48 dp camera button that adds photos tagged other. */
export function AddClientPhotoButton(_props: { clientId: string }): null {
  return null;
}
