import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

const TAG = 'narration';

export const keepAwake = {
  setEnabled(isEnabled) {
    const request = isEnabled
      ? activateKeepAwakeAsync(TAG)
      : deactivateKeepAwake(TAG);
    // Android rejects while no activity exists, when there is no screen to keep on.
    request.catch(() => {});
  },
};
