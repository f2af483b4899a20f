import AsyncStorage from '@react-native-async-storage/async-storage';

import {createSampleRecords} from './sampleStates';
import {createBrowserAudioPlayer} from './standIns/createBrowserAudioPlayer';
import {createBrowserFileTransfer} from './standIns/createBrowserFileTransfer';
import {createClock} from './standIns/createClock';
import {createKeepAwake} from './standIns/createKeepAwake';
import {createMemoryStorage} from './standIns/createMemoryStorage';
import {createNetwork} from './standIns/createNetwork';
import {createSourcePanel} from './standIns/createSourcePanel';
import {getSection, getSource} from '../data/content/sectionAccessors';

function createStorage({sample, lang, size, appearance, storage}, currentTime) {
  if (!sample && !lang && !size && !appearance && !storage) {
    return AsyncStorage;
  }
  const settings = {
    ...(lang && {lang}),
    ...(size && {textSizeStep: Number(size)}),
    ...(appearance && {appearance}),
  };
  const memoryStorage = createMemoryStorage(
    createSampleRecords(sample ?? 'fresh', currentTime, settings),
  );
  memoryStorage.failures.write = storage === 'writeFailure';
  memoryStorage.failures.read = storage === 'readFailure';
  return memoryStorage;
}

/** Returns the browser stand-ins that the query `parameters` select; see docs/development.md. */
export function createPreviewServices(parameters) {
  const clock = createClock(parameters.now);
  const network = createNetwork({
    isConnected: parameters.network !== 'offline',
    response: parameters.verify,
  });

  if (parameters.doi === 'missing') {
    getSection(1).caseIds.forEach((caseId) => {
      getSource(caseId).doi = null;
    });
  }

  return {
    storage: createStorage(parameters, clock.getCurrentTime()),
    audioPlayer: createBrowserAudioPlayer(parameters.corruptAudio?.split(',')),
    keepAwake: createKeepAwake(),
    verifyDoi: network.verifyDoi,
    isOnline: network.isOnline,
    SourceBrowser: createSourcePanel(parameters.browser),
    getLanguageTags: () => navigator.languages,
    fileTransfer: createBrowserFileTransfer(parameters.share === 'failure'),
    getCurrentTime: clock.getCurrentTime,
    systemInterface: {
      hideSplashScreen: () => performance.mark('homeShown'),
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? '' : appearance;
      },
    },
    clock,
    network,
  };
}
