import type { ReactElement } from 'react';

import { DevControls } from '@/dev/preview/controls/DevControls';
import { DueReminderBanner } from '@/dev/preview/controls/DueReminderBanner';
import { OVERLAY_CSS } from '@/dev/preview/controls/overlayStyles';
import type { PreviewServices } from '@/dev/preview/previewServices';

const ARE_CONTROLS_HIDDEN = new URLSearchParams(window.location.search).get('controls') === 'off';

/** Rendered beside App, outside its providers: the due-reminder banner and the dev controls. */
export function DevOverlay({ services }: { services: PreviewServices }): ReactElement {
  return (
    <>
      <style>{OVERLAY_CSS}</style>
      <DueReminderBanner services={services} />
      {!ARE_CONTROLS_HIDDEN && <DevControls services={services} />}
    </>
  );
}
