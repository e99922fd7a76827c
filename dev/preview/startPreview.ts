import { createPreviewServices, type PreviewServices } from '@/dev/preview/previewServices';

export async function startPreview(
  _parameters: URLSearchParams,
): Promise<{ services: PreviewServices } | { refusal: string }> {
  return { services: await createPreviewServices('glowfile') };
}
