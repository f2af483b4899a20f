import NetInfo from '@react-native-community/netinfo';
import {render, screen} from '@testing-library/react-native';

import SourceBrowser from '../../services/SourceBrowser';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

describe('isOnline', () => {
  test('turns off the reachability requests of NetInfo', () => {
    jest.isolateModules(() => require('../../services/isOnline'));
    const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', async (isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({isConnected});
    expect(await require('../../services/isOnline').isOnline()).toBe(expected);
  });
});

describe('SourceBrowser', () => {
  test('is incognito', () => {
    render(<SourceBrowser url="https://publisher.example" />);
    expect(screen.root).toHaveProp('incognito', true);
  });

  test('treats an Android request, which has no isTopFrame, as the top frame', () => {
    const shouldLoad = jest.fn();
    render(
      <SourceBrowser url="https://publisher.example" shouldLoad={shouldLoad} />,
    );
    screen.root.props.onShouldStartLoadWithRequest({
      url: 'http://publisher.example',
    });
    expect(shouldLoad).toHaveBeenCalledWith('http://publisher.example', true);
  });
});
