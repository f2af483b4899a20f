import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import AppNavigator from './AppNavigator';
import ErrorBoundary from './components/ErrorBoundary';
import {MessageProvider} from './components/messages';
import DamageNotice from './components/popups/DamageNotice';
import {PresentationProvider, usePresentation} from './components/presentation';
import {createStore} from './data/store/createStore';
import {PlaybackProvider} from './data/store/playbackContext';
import {ServicesContext, useServices} from './data/store/servicesContext';
import {StoreContext, useSetting, useStoreState} from './data/store/storeHooks';
import StorageError from './pages/StorageError';

function AppContent({status}) {
  const {systemInterface} = useServices();
  const {colors, isDark} = usePresentation();
  const appearance = useSetting('appearance');

  useEffect(() => {
    systemInterface.setAppearance(appearance);
  }, [systemInterface, appearance]);

  return (
    <GestureHandlerRootView
      onLayout={systemInterface.hideSplashScreen}
      style={[styles.root, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        {status === 'ready' ? (
          <AppNavigator />
        ) : (
          <StorageError status={status} />
        )}
        <DamageNotice />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the stored language and theme are known. */
function AppProviders() {
  const status = useStoreState((state) => state.status);
  if (status === 'loading') {
    return null;
  }
  return (
    <PresentationProvider>
      <MessageProvider>
        <PlaybackProvider>
          <AppContent status={status} />
        </PlaybackProvider>
      </MessageProvider>
    </PresentationProvider>
  );
}

/** `services` holds everything device-specific; docs/architecture.md lists its members. */
export default function App({services}) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.open();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppProviders />
        </SafeAreaProvider>
      </StoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
