// Each name is both the file name in assets/fonts (the family on Android) and
// the PostScript name (the family on iOS).

function createFaces(family) {
  const regular = `${family}-Regular`;
  return {regular, italic: regular, semibold: `${family}-SemiBold`};
}

/** The bundled faces and reading line height of each script. */
export const SCRIPT_FONTS = {
  Latn: {
    ...createFaces('Literata'),
    italic: 'Literata-Italic',
    lineHeight: 1.65,
  },
  Hans: {...createFaces('NotoSerifSC'), lineHeight: 1.8},
  Hant: {...createFaces('NotoSerifTC'), lineHeight: 1.8},
  Jpan: {...createFaces('NotoSerifJP'), lineHeight: 1.8},
  Kore: {...createFaces('NotoSerifKR'), lineHeight: 1.8},
  Deva: {...createFaces('NotoSerifDevanagari'), lineHeight: 1.85},
  Thai: {...createFaces('NotoSansThai'), lineHeight: 1.9},
};
