/** A clock that runs from `startTime`, or from the real time, and can be set. */
export function createClock(startTime) {
  let offsetMs = 0;

  function setCurrentTime(time) {
    offsetMs = new Date(time).getTime() - Date.now();
  }

  if (startTime) {
    setCurrentTime(startTime);
  }
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime,
  };
}
