/** The npm package that holds the full files and the licence of each family. */
export const FONT_PACKAGES = {
  Literata: '@expo-google-fonts/literata',
  NotoSerifSC: '@expo-google-fonts/noto-serif-sc',
  NotoSerifTC: '@expo-google-fonts/noto-serif-tc',
  NotoSerifJP: '@expo-google-fonts/noto-serif-jp',
  NotoSerifKR: '@expo-google-fonts/noto-serif-kr',
  NotoSerifDevanagari: '@expo-google-fonts/noto-serif-devanagari',
  NotoSansThai: '@expo-google-fonts/noto-sans-thai',
};
