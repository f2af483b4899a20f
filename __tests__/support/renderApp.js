import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, View} from 'react-native';

import {NOW} from './records';
import App from '../../App';
import {createKeepAwake} from '../../dev/standIns/createKeepAwake';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {createNetwork} from '../../dev/standIns/createNetwork';
import {createAudioPlayer} from '../../services/createAudioPlayer';

const TRANSITION_DURATION_MS = 700;

/** Advances the clock and lets the resulting promises and renders finish. */
export function advanceTime(durationMs = TRANSITION_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on stored `records` and returns its services. */
export async function renderApp({
  records = {},
  languageTags = ['en-US'],
  now = NOW,
  storage = createMemoryStorage(records),
} = {}) {
  jest.setSystemTime(new Date(now));
  const network = createNetwork({latencyMs: 100});
  const services = {
    storage,
    network,
    audioPlayer: createAudioPlayer(),
    keepAwake: createKeepAwake(),
    verifyDoi: network.verifyDoi,
    isOnline: network.isOnline,
    SourceBrowser: (props) => <View testID="webView" {...props} />,
    getLanguageTags: () => languageTags,
    fileTransfer: {shareFile: jest.fn(), pickFile: jest.fn()},
    getCurrentTime: () => new Date(),
    systemInterface: {hideSplashScreen: jest.fn(), setAppearance: jest.fn()},
  };
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Kills the app, so that only what is already stored survives, and launches it again. */
export function relaunchApp({storage}, options) {
  const records = Object.fromEntries(storage.items);
  screen.unmount();
  return renderApp({records, ...options});
}

export function getStoredValue({storage}, key) {
  return JSON.parse(storage.items.get(key) ?? 'null');
}

export function getStoredValues({storage}, prefix) {
  return [...storage.items]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, value]) => JSON.parse(value));
}

/** Presses each of `testIds` in turn. */
export async function pressElements(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime();
  }
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

export async function typeText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(0);
}

export async function changeAppState(state) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

/** Opens one of the first seven sections from Home, through the Library. */
export function openSection(sectionId) {
  return pressElements('home.library', `library.section.${sectionId}`);
}

/** Returns the number that ends each test id that starts with `prefix`, in screen order. */
export function getListedIds(prefix) {
  return screen
    .queryAllByTestId(new RegExp(`^${prefix}\\.\\d+$`))
    .map(({props}) => Number(props.testID.split('.').pop()));
}
