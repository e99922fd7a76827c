// SCAFFOLD
import type { PreviewServices } from '@/dev/preview/previewServices';

/** Rendered beside App, outside its providers: the due-reminder banner and the dev controls. */
export function DevOverlay(_props: { services: PreviewServices }): null {
  return null;
}
