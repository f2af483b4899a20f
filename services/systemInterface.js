import * as SplashScreen from 'expo-splash-screen';
import {Appearance} from 'react-native';

export const systemInterface = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),
  /** Applies 'system', 'light' or 'dark' to the keyboard, share sheet and system bars. */
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
