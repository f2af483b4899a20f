import {getElement, openSection, pressElements} from './support/openPreview';
import {setUpBrowser} from './support/setUpBrowser';
import {getSectionAudio} from '../data/content/audioAccessors';
import {loadTranslations} from '../logic/localization/loadTranslations';

const openPage = setUpBrowser();

function waitUntilAudible(page) {
  return page.waitForFunction(() => {
    const {paused, currentTime} = window.previewServices.audioPlayer.element;
    return !paused && currentTime > 0.2 && currentTime < 10;
  });
}

/** Moves to just before the end of the file that is playing, and returns its decoded duration. */
function skipToEnd(page) {
  return page.evaluate(() => {
    const {element} = window.previewServices.audioPlayer;
    element.currentTime = element.duration - 0.3;
    return element.duration;
  });
}

test.each(['en', 'zh-Hans'])(
  'acceptance 2: Play all three plays the %s files in order and ends',
  async (lang) => {
    const page = await openPage({parameters: {lang}});
    await openSection(page, 3);
    await pressElements(page, 'reader.playAll');

    for (const {part, durationSec} of getSectionAudio(3, lang)) {
      await getElement(page, 'player.part')
        .getByText(loadTranslations(lang).parts[part])
        .waitFor();
      await waitUntilAudible(page);
      expect(
        Math.abs((await skipToEnd(page)) - durationSec),
      ).toBeLessThanOrEqual(1);
    }
    await getElement(page, 'player').waitFor({state: 'detached'});
    expect(
      await page.evaluate(() => window.previewServices.keepAwake.isEnabled),
    ).toBe(false);
  },
);

test('a file that does not decode is skipped with a message', async () => {
  const page = await openPage({parameters: {corruptAudio: 'scripture'}});
  await pressElements(page, 'home.today', 'reader.playAll');
  await page.getByText('Audio could not be played').waitFor();
  await waitUntilAudible(page);
  expect(await getElement(page, 'player.part').innerText()).toBe(
    'Modern rendering',
  );
});

test('read-along brings the spoken paragraph into view', async () => {
  const page = await openPage();
  await pressElements(
    page,
    'home.today',
    'reader.playAll',
    'player.next',
    'player.next',
  );
  const spokenParagraph = getElement(
    page,
    'reader.block.beginner.0',
  ).getByTestId('reader.spokenParagraph');
  await spokenParagraph.waitFor();
  await page.waitForTimeout(1500);
  const {y} = await spokenParagraph.boundingBox();
  expect(y).toBeGreaterThan(50);
  expect(y).toBeLessThan(500);
});
