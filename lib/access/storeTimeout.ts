export const STORE_TIMEOUT_MS = 10_000;

/** Resolves to `timedOut` if `request` is still pending after the timeout. `request` continues. */
export function raceStoreTimeout<Reply>(request: Promise<Reply>): Promise<Reply | 'timedOut'> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve('timedOut'), STORE_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
