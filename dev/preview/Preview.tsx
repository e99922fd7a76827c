import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/app/App';
import { DevOverlay } from '@/dev/preview/DevOverlay';
import { startPreview } from '@/dev/preview/startPreview';

const previewPromise = startPreview(new URLSearchParams(window.location.search));

function PreviewContent(): ReactElement {
  const preview = use(previewPromise);
  if ('refusal' in preview)
    return <p style={{ font: '16px sans-serif', padding: 24 }}>{preview.refusal}</p>;
  return (
    <>
      <App services={preview.services} />
      <DevOverlay services={preview.services} />
    </>
  );
}

export function Preview(): ReactElement {
  return (
    <Suspense>
      <PreviewContent />
    </Suspense>
  );
}
