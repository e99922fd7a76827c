import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';

/** Without a transition by then, the screen has appeared without one. */
const TRANSITION_START_TIMEOUT_MS = 300;
const TRANSITION_END_TIMEOUT_MS = 3000;

/**
 * Calls `onAppear` once, when the screen's opening transition has ended. iOS silently drops a share
 * sheet or a picker that is presented during the transition.
 */
export function useScreenAppeared(onAppear: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const handleAppear = useEffectEvent(onAppear);

  useEffect(() => {
    let timeoutId = setTimeout(finishWaiting, TRANSITION_START_TIMEOUT_MS);
    const removeStartListener = navigation.addListener('transitionStart', () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(finishWaiting, TRANSITION_END_TIMEOUT_MS);
    });
    const removeEndListener = navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) finishWaiting();
    });

    function stopWaiting(): void {
      clearTimeout(timeoutId);
      removeStartListener();
      removeEndListener();
    }

    function finishWaiting(): void {
      stopWaiting();
      handleAppear();
    }

    return stopWaiting;
  }, [navigation]);
}
