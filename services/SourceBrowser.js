import {WebView} from 'react-native-webview';

// Every address must reach onShouldStartLoadWithRequest: the library passes
// addresses outside originWhitelist to other apps without asking.
const ALL_ORIGINS = ['*'];

/**
 * Shows `url` in an incognito web view. `shouldLoad(url, isTopFrame)` decides each
 * navigation, `onProgress` receives 0 to 1, and `onNavigate` the address shown.
 */
export default function SourceBrowser({
  url,
  shouldLoad,
  onProgress,
  onNavigate,
  onError,
}) {
  return (
    <WebView
      source={{uri: url}}
      incognito
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={(request) =>
        // Android does not report isTopFrame.
        shouldLoad(request.url, request.isTopFrame ?? true)
      }
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) => onNavigate(state.url)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
