import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const SAVE_INTERVAL_MS = 1000;

function createThrottle() {
  let pendingSave = null;
  let timeoutId = null;

  function cancel() {
    clearTimeout(timeoutId);
    timeoutId = null;
    pendingSave = null;
  }

  function flush() {
    const save = pendingSave;
    cancel();
    return save?.();
  }

  function schedule(save) {
    pendingSave = save;
    timeoutId ??= setTimeout(flush, SAVE_INTERVAL_MS);
  }

  return {schedule, flush, cancel};
}

/**
 * Returns `{schedule, flush, cancel}`. The latest scheduled function runs at most
 * once a second, and at once when the screen closes or the app leaves the foreground.
 */
export function useThrottledSave() {
  const [throttle] = useState(createThrottle);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', throttle.flush);
    return () => {
      subscription.remove();
      throttle.flush();
    };
  }, [throttle]);

  return throttle;
}
