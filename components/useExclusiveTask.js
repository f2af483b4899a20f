import {useRef, useState} from 'react';

/** Returns `[isRunning, runTask]`. `runTask()` is ignored while an earlier call is running. */
export function useExclusiveTask(task) {
  // The ref also blocks a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runTask];
}
