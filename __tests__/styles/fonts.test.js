import fs from 'node:fs';

import {parse} from 'opentype.js';

import {getFontCharacters} from '../../scripts/fonts/fontTexts';
import {resolveProjectPath} from '../../scripts/projectFiles';

const MAX_TOTAL_BYTES = 8_000_000;

const fonts = [...getFontCharacters()].map(([name, characters]) => ({
  name,
  characters,
  path: resolveProjectPath('assets/fonts', `${name}.ttf`),
}));

const openFont = (path) => parse(new Uint8Array(fs.readFileSync(path)).buffer);
const readProjectFile = (path) => fs.readFileSync(resolveProjectPath(path));

describe.each(fonts)('$name', ({name, characters, path}) => {
  test('has every character that it draws (fix with npm run build:fonts)', () => {
    const font = openFont(path);
    expect(
      [...characters].filter(
        (character) => font.charToGlyphIndex(character) === 0,
      ),
    ).toEqual([]);
  });

  test('has the PostScript name by which iOS finds it', () => {
    expect(openFont(path).getEnglishName('postScriptName')).toBe(name);
  });

  test('is in the Android project', () => {
    expect(
      readProjectFile(`android/app/src/main/assets/fonts/${name}.ttf`).equals(
        fs.readFileSync(path),
      ),
    ).toBe(true);
  });

  test.each([
    'ios/Dewlight/Info.plist',
    'ios/Dewlight.xcodeproj/project.pbxproj',
  ])('is registered in %s', (projectPath) => {
    expect(String(readProjectFile(projectPath))).toContain(`${name}.ttf`);
  });
});

test('the fonts total at most 8 MB', () => {
  expect(
    fonts.reduce((total, {path}) => total + fs.statSync(path).size, 0),
  ).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
