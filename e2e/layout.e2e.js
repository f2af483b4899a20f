import {LANGUAGE_CODES, LANGUAGES} from '../logic/localization/languages';
import {SCRIPT_FONTS} from '../styles/fonts';
import {
  applySystemFontScale,
  getElement,
  openSection,
  pressElements,
} from './support/openPreview';
import {runSteps, SCENE_PARAMETERS, SCENES} from './support/scenes';
import {setUpBrowser} from './support/setUpBrowser';

const openPage = setUpBrowser();
const SMALL_VIEWPORT = {width: 320, height: 568};
const MAIN_SCENES = ['home', 'library', 'reader', 'quiz-feedback', 'settings'];

/** Returns the text of each visible label or control that crosses the side of the screen. */
function findOverflowingTexts(page) {
  return page.evaluate(() =>
    Array.from(
      document.querySelectorAll(
        '[dir][lang], [role=button], [role=radio], [role=checkbox]',
      ),
    )
      .filter((element) => {
        const {left, right, width} = element.getBoundingClientRect();
        const isVisible = width > 0 && !element.closest('[aria-hidden=true]');
        return isVisible && (left < -1 || right > window.innerWidth + 1);
      })
      .map((element) => element.textContent),
  );
}

async function openSmallScene(name, lang) {
  const page = await openPage({
    viewport: SMALL_VIEWPORT,
    parameters: {...SCENE_PARAMETERS, lang, size: 5},
  });
  await runSteps(page, SCENES[name].steps);
  return page;
}

describe.each(MAIN_SCENES)('%s at 320 points and size 5', (name) => {
  test.each(['de', 'th', 'hi'])('fits in %s', async (lang) => {
    expect(
      await findOverflowingTexts(await openSmallScene(name, lang)),
    ).toEqual([]);
  });
});

test.each([
  ...MAIN_SCENES,
  'reader-playing',
  'reflection',
  'full-text',
  'settings-reset',
])(
  '%s fits at 320 points and size 5 with the system font at 200%%',
  async (name) => {
    const page = await openSmallScene(name, 'en');
    await applySystemFontScale(page, 2);
    expect(await findOverflowingTexts(page)).toEqual([]);
  },
);

test.each(LANGUAGE_CODES)(
  'the scripture in %s is drawn by its bundled font alone',
  async (lang) => {
    const page = await openPage({parameters: {lang}});
    await pressElements(page, 'home.today');
    await getElement(page, 'reader.block.scripture.0').waitFor();

    const session = await page.context().newCDPSession(page);
    await session.send('DOM.enable');
    await session.send('CSS.enable');
    const {root} = await session.send('DOM.getDocument');
    const {nodeId} = await session.send('DOM.querySelector', {
      nodeId: root.nodeId,
      selector: '[data-testid="reader.block.scripture.0"] [lang]',
    });
    const {fonts} = await session.send('CSS.getPlatformFontsForNode', {nodeId});
    expect(fonts.map(({postScriptName}) => postScriptName)).toEqual([
      SCRIPT_FONTS[LANGUAGES[lang].script].regular,
    ]);
  },
);

test('Thai SARA AM is drawn with its ring, which shaping takes from another character', async () => {
  const page = await openPage();
  const [withSaraAm, withSaraAa] = await page.evaluate(() => {
    const context = document.createElement('canvas').getContext('2d');
    context.font = '100px NotoSansThai-Regular';
    return ['คำ', 'คา'].map((text) => context.measureText(text).width);
  });
  expect(withSaraAm).toBeCloseTo(withSaraAa, 0);
});

test('a Verify result taller than the screen opens at its heading', async () => {
  const {parameters, steps} = SCENES['source-retracted'];
  const page = await openPage({
    viewport: {width: 320, height: 320},
    parameters: {...SCENE_PARAMETERS, ...parameters, size: 5},
  });
  await runSteps(page, steps);
  const heading = page.getByText('This work has been retracted');
  await heading.waitFor();
  await page.waitForTimeout(1000);
  const {y} = await heading.boundingBox();
  expect(y).toBeGreaterThan(50);
  expect(y).toBeLessThan(150);
});

test('a Thai term link is inline text, so its line wraps between words', async () => {
  const page = await openPage({parameters: {lang: 'th'}});
  await openSection(page, 5);
  const link = getElement(page, 'reader.block.scripture.0')
    .getByRole('link')
    .first();
  expect(
    await link.evaluate((element) => getComputedStyle(element).display),
  ).toBe('inline');
});

test('a wide window shows the preview at phone size', async () => {
  const page = await openPage({
    viewport: {width: 1280, height: 900},
    parameters: {frame: 'on'},
  });
  expect(await getElement(page, 'home').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});
