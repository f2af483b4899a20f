// Subsets each font to the characters in use, for the preview and both native projects.
import fs from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import {resolveProjectPath} from '../projectFiles';
import {FONT_PACKAGES} from './fontPackages';
import {getFontCharacters} from './fontTexts';

// The Xcode project refers to assets/fonts; Android needs its own copy.
const OUTPUT_DIRECTORIES = [
  'assets/fonts',
  'android/app/src/main/assets/fonts',
];
const SOURCE_STYLES = {
  Regular: '400Regular',
  Italic: '400Regular_Italic',
  SemiBold: '600SemiBold',
};

function readSourceFont(fontName) {
  const [family, style] = fontName.split('-');
  const sourceStyle = SOURCE_STYLES[style];
  return fs.readFileSync(
    resolveProjectPath(
      'node_modules',
      FONT_PACKAGES[family],
      sourceStyle,
      `${family}_${sourceStyle}.ttf`,
    ),
  );
}

async function buildFonts() {
  for (const [fontName, characters] of getFontCharacters()) {
    const subset = await subsetFont(
      readSourceFont(fontName),
      [...characters].join(''),
      {targetFormat: 'truetype'},
    );
    for (const directory of OUTPUT_DIRECTORIES.map((name) =>
      resolveProjectPath(name),
    )) {
      fs.mkdirSync(directory, {recursive: true});
      fs.writeFileSync(path.join(directory, `${fontName}.ttf`), subset);
    }
    console.log(
      `${fontName}: ${characters.size} characters, ${subset.length} bytes`,
    );
  }
}

buildFonts();
