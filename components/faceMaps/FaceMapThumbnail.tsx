// SCAFFOLD
/** A small chart with unnumbered marks; its height is 4/3 of width. */
export function FaceMapThumbnail(_props: {
  marks: readonly { x: number; y: number; color: string }[];
  width: number;
}): null {
  return null;
}
