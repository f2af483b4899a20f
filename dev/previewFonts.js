// On a phone the native projects register these files.
export const PREVIEW_FONTS = {
  'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
  'Literata-Italic': require('../assets/fonts/Literata-Italic.ttf'),
  'Literata-Regular': require('../assets/fonts/Literata-Regular.ttf'),
  'Literata-SemiBold': require('../assets/fonts/Literata-SemiBold.ttf'),
  'NotoSerifSC-Regular': require('../assets/fonts/NotoSerifSC-Regular.ttf'),
  'NotoSerifSC-SemiBold': require('../assets/fonts/NotoSerifSC-SemiBold.ttf'),
  'NotoSerifTC-Regular': require('../assets/fonts/NotoSerifTC-Regular.ttf'),
  'NotoSerifTC-SemiBold': require('../assets/fonts/NotoSerifTC-SemiBold.ttf'),
  'NotoSerifJP-Regular': require('../assets/fonts/NotoSerifJP-Regular.ttf'),
  'NotoSerifJP-SemiBold': require('../assets/fonts/NotoSerifJP-SemiBold.ttf'),
  'NotoSerifKR-Regular': require('../assets/fonts/NotoSerifKR-Regular.ttf'),
  'NotoSerifKR-SemiBold': require('../assets/fonts/NotoSerifKR-SemiBold.ttf'),
  'NotoSerifDevanagari-Regular': require('../assets/fonts/NotoSerifDevanagari-Regular.ttf'),
  'NotoSerifDevanagari-SemiBold': require('../assets/fonts/NotoSerifDevanagari-SemiBold.ttf'),
  'NotoSansThai-Regular': require('../assets/fonts/NotoSansThai-Regular.ttf'),
  'NotoSansThai-SemiBold': require('../assets/fonts/NotoSansThai-SemiBold.ttf'),
};
