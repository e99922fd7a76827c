import { act } from '@testing-library/react-native';

import { flushUpdates } from '@/tests/support/app';

/** Delays calls of `methodName` until the returned function is called. */
export function suspendMethod(service, methodName) {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  const method = service[methodName];
  service[methodName] = (...callArguments) => promise.then(() => method(...callArguments));
  return async () => {
    await act(async () => resolve());
    await flushUpdates();
  };
}
