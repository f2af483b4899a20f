import {createContext, useContext, useEffect, useState} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';

import {useServices} from './servicesContext';
import {useSetting} from './storeHooks';
import {createPlaybackController} from '../../logic/playback/createPlaybackController';

const PlaybackContext = createContext(null);

export function PlaybackProvider({children}) {
  const services = useServices();
  const [controller] = useState(() => createPlaybackController(services));
  const audioRate = useSetting('audioRate');
  const lang = useSetting('lang');

  useEffect(() => controller.connectPlayer(), [controller]);
  useEffect(() => controller.setRate(audioRate), [controller, audioRate]);
  // The cleanup stops playback when the language changes.
  useEffect(() => controller.stop, [controller, lang]);

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

export function usePlaybackController() {
  return useContext(PlaybackContext);
}

/** Re-renders only when the result of `select(playbackState)` changes. */
export function usePlaybackState(select) {
  const {subscribe, getState} = usePlaybackController();
  return useSyncExternalStoreWithSelector(subscribe, getState, null, select);
}
