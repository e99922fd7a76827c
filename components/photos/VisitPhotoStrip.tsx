// SCAFFOLD
/** The visit's photos, Add photo, and Compare. */
export function VisitPhotoStrip(_props: { clientId: string; visitId: string }): null {
  return null;
}
