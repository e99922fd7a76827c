// SCAFFOLD
/** The whole scrolling Photos tab: a virtualised list with screenContent side padding whose list header is header. */
export function ClientPhotoList(_props: {
  clientId: string;
  header: import('react').ReactElement;
}): null {
  return null;
}
