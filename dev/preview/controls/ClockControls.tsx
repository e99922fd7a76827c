import type { FormEvent, ReactElement } from 'react';

import { useStandInValue } from '@/dev/preview/controls/useStandInValue';
import type { PreviewServices } from '@/dev/preview/previewServices';
import { MS_PER_DAY, MS_PER_MINUTE, toInstant, toLocalDateTime } from '@/utils/localDate';

const CLOCK_STEPS_MS = {
  '−1 day': -MS_PER_DAY,
  '+1 hour': 60 * MS_PER_MINUTE,
  '+1 day': MS_PER_DAY,
  '+14 days': 14 * MS_PER_DAY,
};

export function ClockControls({ services }: { services: PreviewServices }): ReactElement {
  const { clock, device, notifications } = services;
  const currentMinute = useStandInValue(() => toLocalDateTime(clock.getNow()));
  const pendingCount = useStandInValue(() => notifications.pendingRequests.size);

  function setClock(nowMs: number): void {
    clock.setNow(new Date(nowMs));
    // On a device, this change is followed by a return from the system settings.
    device.resume();
  }

  function submitTime(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    setClock(toInstant(String(new FormData(event.currentTarget).get('now'))).getTime());
  }

  function advanceToNextReminder(): void {
    const requests = [...notifications.pendingRequests.values()];
    setClock(Math.min(...requests.map(({ triggerAtMs }) => triggerAtMs)));
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <form className="dev-row" onSubmit={submitTime}>
        <input
          key={currentMinute}
          name="now"
          type="datetime-local"
          aria-label="Current time"
          defaultValue={currentMinute}
          required
        />
        <button>Set</button>
      </form>
      <div className="dev-row">
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => setClock(clock.getNow().getTime() + stepMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => setClock(Date.now())}>Real time</button>
        <button disabled={pendingCount === 0} onClick={advanceToNextReminder}>
          Next reminder ({pendingCount} pending)
        </button>
      </div>
    </fieldset>
  );
}
