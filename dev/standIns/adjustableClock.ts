import type { Clock } from '@/platform/device';
import { createEmitter } from '@/utils/emitter';

export interface AdjustableClock extends Clock {
  setNow: (now: Date) => void;
}

/** Runs at the pace of `baseClock`, from whatever instant `setNow` last gave it. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const adjustments = createEmitter();
  let offsetMs = 0;
  return {
    getNow: () => new Date(baseClock.getNow().getTime() + offsetMs),
    setNow(now) {
      offsetMs = now.getTime() - baseClock.getNow().getTime();
      adjustments.emit();
    },
    subscribe(listener) {
      const unsubscribeFromBase = baseClock.subscribe(listener);
      const unsubscribeFromAdjustments = adjustments.subscribe(listener);
      return () => {
        unsubscribeFromBase();
        unsubscribeFromAdjustments();
      };
    },
  };
}

/** Stays at `now` until `setNow` moves it. */
export function createStoppedClock(now: Date): AdjustableClock {
  return createAdjustableClock({ getNow: () => now, subscribe: () => () => undefined });
}
