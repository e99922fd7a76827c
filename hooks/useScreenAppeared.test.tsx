import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';

import { useScreenAppeared } from '@/hooks/useScreenAppeared';
import { createEmitter } from '@/utils/emitter';

function renderScreen() {
  const events = { transitionStart: createEmitter(), transitionEnd: createEmitter() };
  const navigation = { addListener: (name, listener) => events[name].subscribe(listener) };
  const onAppear = jest.fn();
  const { unmount } = renderHook(() => useScreenAppeared(onAppear), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const emitOpening = (name) => events[name].emit({ data: { closing: false } });
  return { onAppear, emitOpening, unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits for a slow transition', () => {
  const { onAppear, emitOpening } = renderScreen();

  emitOpening('transitionStart');
  jest.advanceTimersByTime(1000);

  expect(onAppear).not.toHaveBeenCalled();
});

test('calls back when the transition ends', () => {
  const { onAppear, emitOpening } = renderScreen();

  emitOpening('transitionStart');
  emitOpening('transitionEnd');

  expect(onAppear).toHaveBeenCalledTimes(1);
});

test('does not call back again when a modal above the screen closes', () => {
  const { onAppear, emitOpening } = renderScreen();
  emitOpening('transitionEnd');

  emitOpening('transitionStart');
  emitOpening('transitionEnd');
  jest.runAllTimers();

  expect(onAppear).toHaveBeenCalledTimes(1);
});

test('calls back for a screen that appears without a transition', () => {
  const { onAppear } = renderScreen();

  jest.runAllTimers();

  expect(onAppear).toHaveBeenCalledTimes(1);
});

test('does not call back after the screen has closed', () => {
  const { onAppear, unmount } = renderScreen();

  unmount();
  jest.runAllTimers();

  expect(onAppear).not.toHaveBeenCalled();
});
