import type { Clock } from '@/platform/device';
import { device } from '@/platform/native/device';
import { MS_PER_MINUTE } from '@/utils/localDate';

export const clock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }

    scheduleTick();
    const unsubscribeFromResume = device.subscribeToResume(listener);
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromResume();
    };
  },
};
