/** Records whether the screen would be kept awake. */
export function createKeepAwake() {
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
