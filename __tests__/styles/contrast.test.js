import {SECTION_IDS} from '../../logic/content/structure';
import {DARK_COLORS, LIGHT_COLORS} from '../../styles/colors';
import {getLandscapePalette} from '../../styles/landscapePalettes';

const MIN_CONTRAST = 4.5;

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (theme, colors) => {
  test.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'primaryContainer'],
    ['primary', 'background'],
    ['onPrimary', 'primary'],
    ['accent', 'accentContainer'],
    ['accent', 'primaryContainer'],
    ['error', 'errorContainer'],
    ['surface', 'error'],
    ['inversePrimary', 'inverseSurface'],
  ])('keeps %s readable on %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['skyTop', 'skyBottom'])(
    'keeps the Today card readable on %s in every section',
    (background) => {
      const contrasts = SECTION_IDS.map((id) =>
        getLandscapePalette(id, theme === 'dark'),
      ).map((palette) => getContrast(palette.skyText, palette[background]));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
