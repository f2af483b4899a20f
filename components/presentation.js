import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useDeferredValue,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo, useColorScheme} from 'react-native';

import {useSetting} from '../data/store/storeHooks';
import {createTranslator} from '../logic/localization/createTranslator';
import {memoize} from '../logic/memoize';
import {getTextScale} from '../logic/reading/textSize';
import {DARK_COLORS, LIGHT_COLORS} from '../styles/colors';

const PresentationContext = createContext(null);
const ReducedMotionContext = createContext(false);
const getTranslator = memoize(createTranslator);

/** Derives the language, colors and text scale from the settings and the system. */
export function PresentationProvider({children}) {
  const lang = useSetting('lang');
  const appearance = useSetting('appearance');
  const textScale = getTextScale(useSetting('textSizeStep'));
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const presentation = useMemo(
    () => ({
      lang,
      getText: getTranslator(lang),
      textScale,
      isDark,
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    }),
    [lang, textScale, isDark],
  );

  return (
    <PresentationContext value={presentation}>
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </PresentationContext>
  );
}

/** Lets a covered screen take a new language, size or theme after the focused screen has painted. */
export function ScreenPresentation({children}) {
  const presentation = usePresentation();
  const deferredPresentation = useDeferredValue(presentation);
  const isFocused = useIsFocused();
  return (
    <PresentationContext
      value={isFocused ? presentation : deferredPresentation}>
      {children}
    </PresentationContext>
  );
}

/** Returns `{lang, getText, textScale, isDark, colors}`. */
export function usePresentation() {
  return useContext(PresentationContext);
}

export function useIsMotionReduced() {
  return useContext(ReducedMotionContext);
}
