// Captures every scene in every variant to build/screenshots/<variant>/<scene>.png.
import {parseArgs} from 'node:util';

import {buildPreviewBundle, startDevServer} from '../../dev/startDevServer';
import {launchChromium} from '../../e2e/support/launchChromium';
import {applySystemFontScale, openPreview} from '../../e2e/support/openPreview';
import {runSteps, SCENE_PARAMETERS, SCENES} from '../../e2e/support/scenes';
import {LANGUAGE_CODES} from '../../logic/localization/languages';
import {resolveProjectPath} from '../projectFiles';

const SETTLE_DURATION_MS = 450;
const SMALL_VIEWPORT = {width: 320, height: 568};
const AUDIO_LANGUAGES = ['en', 'zh-Hans'];

const LAYOUT_VARIANTS = {
  light: {},
  dark: {parameters: {appearance: 'dark'}},
  small: {viewport: SMALL_VIEWPORT},
  tablet: {viewport: {width: 820, height: 1180}},
  landscape: {viewport: {width: 844, height: 390}},
  largest: {
    viewport: SMALL_VIEWPORT,
    parameters: {size: 5},
    systemFontScale: 2,
  },
  'de-small': {viewport: SMALL_VIEWPORT, parameters: {lang: 'de', size: 5}},
};

const VARIANTS = {
  ...LAYOUT_VARIANTS,
  'th-small': {viewport: SMALL_VIEWPORT, parameters: {lang: 'th', size: 5}},
  'hi-small': {viewport: SMALL_VIEWPORT, parameters: {lang: 'hi', size: 5}},
  ...Object.fromEntries(
    LANGUAGE_CODES.map((lang) => [lang, {parameters: {lang}}]),
  ),
};

async function captureScene(browser, origin, variantName, sceneName) {
  const {viewport, systemFontScale, ...variant} = VARIANTS[variantName];
  const scene = SCENES[sceneName];
  const parameters = {
    ...SCENE_PARAMETERS,
    ...variant.parameters,
    ...scene.parameters,
  };
  if (scene.needsAudio && !AUDIO_LANGUAGES.includes(parameters.lang ?? 'en')) {
    return;
  }
  const page = await openPreview(browser, origin, {
    parameters,
    viewport,
    deviceScaleFactor: 2,
  });
  await runSteps(page, scene.steps);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (systemFontScale) {
    await applySystemFontScale(page, systemFontScale);
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  await page.screenshot({
    path: resolveProjectPath(
      'build/screenshots',
      variantName,
      `${sceneName}.png`,
    ),
  });
  await page.context().close();
  console.log(`${variantName}/${sceneName}`, ...page.errors);
}

async function captureScreenshots() {
  const {values} = parseArgs({
    options: {variants: {type: 'string'}, scenes: {type: 'string'}},
  });
  const variantNames =
    values.variants?.split(',') ?? Object.keys(LAYOUT_VARIANTS);
  const sceneNames = values.scenes?.split(',') ?? Object.keys(SCENES);
  const server = await startDevServer();
  const browser = await launchChromium();
  try {
    await buildPreviewBundle(server.origin, {isProduction: true});
    for (const variantName of variantNames) {
      for (const sceneName of sceneNames) {
        await captureScene(browser, server.origin, variantName, sceneName);
      }
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

captureScreenshots();
