import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {getSource} from '../../data/content/sectionAccessors';
import {
  advanceTime,
  getStoredValue,
  getStoredValues,
  pressElements,
  pressText,
  renderApp,
} from '../support/renderApp';

const {doi, title} = getSource('chambliss-1989');
const OFFLINE_MESSAGE = "You're offline. Try again when connected.";

function createCachedCheck(checkedAt, changes) {
  return {
    [`sourceCheck:${doi}`]: {
      doi,
      title: 'Cached title',
      year: 1989,
      isRetracted: false,
      checkedAt,
      ok: true,
      ...changes,
    },
  };
}

const RECENT_CHECK = createCachedCheck('2026-02-09T12:00:00.000-05:00');

async function openSource(records, networkState) {
  const services = await renderApp({records});
  Object.assign(services.network, networkState);
  await pressElements('home.today', 'reader.source.chambliss-1989');
  return services;
}

const getResult = () => screen.getByTestId('source.result');

describe('Verify', () => {
  test('sends nothing until it is tapped', async () => {
    const {network} = await openSource();
    expect(network.requestedDois).toEqual([]);
  });

  test('shows the title and year of the record', async () => {
    await openSource();
    await pressElements('source.verify');
    expect(within(getResult()).getByText(title)).toBeOnTheScreen();
    expect(
      within(getResult()).getByText('1989 · Crossref · checked today'),
    ).toBeOnTheScreen();
  });

  test('says when the work is retracted', async () => {
    await openSource({}, {response: 'retracted'});
    await pressElements('source.verify');
    expect(screen.getByText('This work has been retracted')).toBeOnTheScreen();
  });

  test('ignores a second tap', async () => {
    const {network} = await openSource();
    fireEvent.press(screen.getByTestId('source.verify'));
    await pressElements('source.verify');
    expect(network.requestedDois).toEqual([doi]);
  });

  test('does not block reading while it waits', async () => {
    const services = await openSource({}, {response: 'timeout'});
    await pressElements('source.verify');
    expect(screen.getByText('Checking with Crossref…')).toBeOnTheScreen();
    await pressElements('header.back', 'reader.markAsRead');
    expect(getStoredValue(services, 'readLog')).toHaveLength(1);
    await advanceTime(8000);
  });

  test('waits for the request of another screen', async () => {
    const {network} = await openSource({}, {response: 'timeout'});
    await pressElements(
      'source.verify',
      'header.back',
      'reader.source.hanley-2015',
      'source.verify',
    );
    expect(network.requestedDois).toHaveLength(1);
    await advanceTime(16_000);
    expect(network.requestedDois).toHaveLength(2);
  });

  test('can be retried after a failure', async () => {
    const {network} = await openSource({}, {response: 'notFound'});
    await pressElements('source.verify');
    network.response = 'found';
    await pressElements('source.verify');
    expect(screen.getByText('Record found')).toBeOnTheScreen();
  });

  test.each([
    ['before', {isConnected: false}],
    ['during', {response: 'offline'}],
  ])(
    'stores nothing when the device goes offline %s the request',
    async (_, networkState) => {
      const services = await openSource({}, networkState);
      await pressElements('source.verify');
      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
      expect(getStoredValues(services, 'sourceCheck:')).toEqual([]);
    },
  );

  test('is not offered for a source without a DOI', async () => {
    const replacedProperty = jest.replaceProperty(
      getSource('chambliss-1989'),
      'doi',
      null,
    );
    await openSource();
    expect(screen.queryByTestId('source.verify')).toBeNull();
    expect(screen.getByText(/has no DOI/)).toBeOnTheScreen();
    replacedProperty.restore();
  });
});

describe('a cached success', () => {
  test('shows with its date when the screen opens', async () => {
    await openSource(RECENT_CHECK);
    expect(getResult()).toHaveTextContent(
      /Cached title.*checked on February 9, 2026/,
    );
  });

  test('is used instead of a request', async () => {
    const {network} = await openSource(RECENT_CHECK);
    await pressElements('source.verify');
    expect(network.requestedDois).toEqual([]);
  });

  test('expires after 30 days', async () => {
    await openSource(createCachedCheck('2026-02-07T12:00:00.000-05:00'));
    expect(screen.queryByTestId('source.result')).toBeNull();
  });

  test('does not hide the offline message', async () => {
    await openSource(RECENT_CHECK, {isConnected: false});
    await pressElements('source.verify');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Open source', () => {
  async function openBrowser(networkState) {
    await openSource({}, networkState);
    await pressElements('source.open');
    return screen.queryByTestId('webView')?.props;
  }

  test('loads the DOI address and shows the host name', async () => {
    const {url} = await openBrowser();
    expect(url).toBe(`https://doi.org/${doi}`);
    expect(screen.getByTestId('browser.host')).toHaveTextContent('doi.org');
  });

  test('shows the host name after a redirect', async () => {
    const {onNavigate} = await openBrowser();
    act(() => onNavigate('https://publisher.example/article'));
    expect(screen.getByTestId('browser.host')).toHaveTextContent(
      'publisher.example',
    );
  });

  test('loads nothing while offline', async () => {
    expect(await openBrowser({isConnected: false})).toBeUndefined();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test.each(['mailto:a@publisher.example', 'intent://open', 'file:///data'])(
    'does not follow %s',
    async (url) => {
      const {shouldLoad} = await openBrowser();
      expect(shouldLoad(url, true)).toBe(false);
    },
  );

  test('allows the blank frame of a publisher’s bot check', async () => {
    const {shouldLoad} = await openBrowser();
    expect(shouldLoad('about:blank', false)).toBe(true);
  });

  test('offers the system browser for a plain http redirect', async () => {
    const {shouldLoad} = await openBrowser();
    act(() => {
      shouldLoad('http://publisher.example/a', true);
    });
    Linking.openURL.mockResolvedValue();
    await pressText('Open in your browser');
    expect(Linking.openURL).toHaveBeenCalledWith('http://publisher.example/a');
  });

  test('can be retried after a load error', async () => {
    const {onError} = await openBrowser();
    await act(onError);
    expect(
      screen.getByText('This page could not be loaded.'),
    ).toBeOnTheScreen();
    await pressText('Try again');
    expect(screen.getByTestId('webView')).toBeOnTheScreen();
  });
});
