import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';

import {
  ScreenPresentation,
  useIsMotionReduced,
  usePresentation,
} from './components/presentation';
import About from './pages/About';
import Bookmarks from './pages/Bookmarks/Bookmarks';
import Browser from './pages/Browser';
import CaseSource from './pages/CaseSource/CaseSource';
import FullText from './pages/FullText/FullText';
import Glossary from './pages/Glossary';
import Home from './pages/Home/Home';
import Journal from './pages/Journal/Journal';
import Language from './pages/Language';
import Library from './pages/Library/Library';
import Licenses from './pages/Licenses';
import Quiz from './pages/Quiz/Quiz';
import ReflectionEditor from './pages/ReflectionEditor/ReflectionEditor';
import SectionReader from './pages/SectionReader/SectionReader';
import Settings from './pages/Settings/Settings';

const Stack = createStackNavigator();

const PAGES = {
  Home,
  Library,
  SectionReader,
  CaseSource,
  Browser,
  Quiz,
  ReflectionEditor,
  Bookmarks,
  Glossary,
  Journal,
  FullText,
  Settings,
  Language,
  About,
  Licenses,
};

function wrapScreen({children}) {
  return <ScreenPresentation>{children}</ScreenPresentation>;
}

export default function AppNavigator() {
  const {colors, isDark} = usePresentation();
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);

  const screenOptions = {
    headerShown: false,
    cardStyle: {flex: 1},
    ...(isMotionReduced && {animation: 'none'}),
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={wrapScreen}>
        {Object.entries(PAGES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
