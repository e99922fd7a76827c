import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

function subscribeByPolling(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Polls `getValue`, because the app changes the stand-ins' fields without an event. */
export function useStandInValue<Value extends string | number>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeByPolling, getValue);
}
