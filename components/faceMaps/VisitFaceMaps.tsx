// SCAFFOLD
/** The Before and After tiles side by side, and the product totals under them. */
export function VisitFaceMaps(_props: { visitId: string }): null {
  return null;
}
