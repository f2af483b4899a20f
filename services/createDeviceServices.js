import AsyncStorage from '@react-native-async-storage/async-storage';
import {getLocales} from 'react-native-localize';

import {createAudioPlayer} from './createAudioPlayer';
import {createCrossrefClient} from './createCrossrefClient';
import {fileTransfer} from './fileTransfer';
import {isOnline} from './isOnline';
import {keepAwake} from './keepAwake';
import SourceBrowser from './SourceBrowser';
import {systemInterface} from './systemInterface';

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    audioPlayer: createAudioPlayer(),
    keepAwake,
    verifyDoi: createCrossrefClient().verifyDoi,
    isOnline,
    SourceBrowser,
    getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
    fileTransfer,
    getCurrentTime: () => new Date(),
    systemInterface,
  };
}
