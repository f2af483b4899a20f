/** Holds a state value and notifies subscribers when it is replaced. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
