import {
  getElement,
  openSection,
  pressElements,
  waitUntilLaunched,
} from './support/openPreview';
import {waitUntilAtTop, wheelToTop} from './support/scrolling';
import {setUpBrowser} from './support/setUpBrowser';

const openPage = setUpBrowser();
const FOURTH_PARAGRAPH = 'reader.block.scripture.3';

async function openAtFourthParagraph() {
  const page = await openPage();
  await openSection(page, 14);
  await wheelToTop(page, 'reader.scroll', FOURTH_PARAGRAPH);
  return page;
}

const isFourthParagraphAtTop = (page) =>
  waitUntilAtTop(page, 'reader.scroll', FOURTH_PARAGRAPH);

async function restartPreview(page) {
  await page.reload();
  await waitUntilLaunched(page);
}

test.each(['ja', 'zh-Hans'])(
  'acceptance 7: size 5 and %s keep the paragraph at the top',
  async (lang) => {
    const page = await openAtFourthParagraph();
    await pressElements(
      page,
      'reader.textSize',
      'settings.textSizeStep.5',
      'settings.language',
      `language.${lang}`,
    );
    await pressElements(page, 'header.back', 'header.back');

    const paragraph = getElement(page, FOURTH_PARAGRAPH).locator(
      `[lang="${lang}"]`,
    );
    expect(
      await paragraph.evaluate((element) => getComputedStyle(element).fontSize),
    ).toBe('24px');
    expect(await isFourthParagraphAtTop(page)).toBe(true);
  },
);

test('rotation keeps the paragraph at the top', async () => {
  const page = await openAtFourthParagraph();
  await page.setViewportSize({width: 844, height: 390});
  await page.waitForTimeout(500);
  expect(await isFourthParagraphAtTop(page)).toBe(true);
});

test('pinyin keeps the paragraph at the top', async () => {
  const page = await openAtFourthParagraph();
  await getElement(page, 'reader.parallel').dispatchEvent('click');
  await pressElements(page, 'parallelSheet.pinyin');
  await getElement(page, FOURTH_PARAGRAPH)
    .getByTestId('pinyin.paragraph')
    .waitFor();
  expect(await isFourthParagraphAtTop(page)).toBe(true);
});

test('a restart resumes at the paragraph', async () => {
  const page = await openAtFourthParagraph();
  await page.waitForFunction(
    () => JSON.parse(localStorage.progress)[0].scrollOffset > 0,
  );
  await restartPreview(page);
  await openSection(page, 14);
  expect(await isFourthParagraphAtTop(page)).toBe(true);
});

test('a section scrolled to its end is read after a restart', async () => {
  const page = await openPage();
  await pressElements(page, 'home.today');
  await getElement(page, 'reader.block.scripture.0').hover();
  await page.mouse.wheel(0, 50_000);
  await page.getByText('Marked as read').waitFor();
  await restartPreview(page);
  expect(await getElement(page, 'home.readCount').innerText()).toBe('1/32');
});

test('a swipe removes a bookmark', async () => {
  const page = await openPage({parameters: {sample: 'week'}});
  await pressElements(page, 'home.bookmarks');
  const {y} = await getElement(page, 'bookmarks.section.14').boundingBox();
  await page.mouse.move(300, y + 30);
  await page.mouse.down();
  await page.mouse.move(40, y + 30, {steps: 12});
  await page.mouse.up();
  await page.getByText('Bookmark removed').waitFor();
  expect(await page.getByTestId(/^bookmarks\.section\./).count()).toBe(2);
});

test('a draft is kept through rotation', async () => {
  const page = await openPage();
  await pressElements(page, 'home.today', 'reader.write.s01-r1');
  await getElement(page, 'reflection.input').fill('Half a thought');
  await page.setViewportSize({width: 844, height: 390});
  expect(await getElement(page, 'reflection.input').inputValue()).toBe(
    'Half a thought',
  );
});

describe('the whole sutra', () => {
  async function openAtSection(sectionId) {
    const page = await openPage();
    await pressElements(
      page,
      'home.library',
      'library.fullText',
      'fullText.contents',
      `contentsSheet.section.${sectionId}`,
    );
    await waitUntilAtTop(
      page,
      'fullText.list',
      `fullText.block.${sectionId}.0`,
    );
    await page.waitForTimeout(500);
    return page;
  }

  test('resumes at the saved paragraph after a restart', async () => {
    const page = await openAtSection(17);
    await wheelToTop(page, 'fullText.list', 'fullText.block.17.2');
    await page.waitForFunction(
      () => JSON.parse(localStorage.fullTextPosition ?? '{}').scrollOffset > 1,
    );
    await restartPreview(page);
    await pressElements(page, 'home.library', 'library.fullText');
    expect(
      await waitUntilAtTop(page, 'fullText.list', 'fullText.block.17.2'),
    ).toBe(true);
  });

  test('keeps the paragraph at the top when pinyin is turned on', async () => {
    const page = await openAtSection(14);
    await wheelToTop(page, 'fullText.list', 'fullText.block.14.2');
    await pressElements(
      page,
      'fullText.parallel',
      'parallelSheet.pinyin',
      'parallelSheet.close',
    );
    await getElement(page, 'pinyin.paragraph').waitFor();
    expect(
      await waitUntilAtTop(page, 'fullText.list', 'fullText.block.14.2'),
    ).toBe(true);
  });

  test('opens a search result at its paragraph', async () => {
    const page = await openAtSection(1);
    await pressElements(page, 'fullText.openSearch');
    await getElement(page, 'scriptureSearch.search').fill('past mind grasped');
    const result = page.getByTestId(/^scriptureSearch\.result\.18\./);
    const paragraphIndex = Number(
      (await result.getAttribute('data-testid')).split('.').pop(),
    );
    await result.click();
    expect(
      await waitUntilAtTop(
        page,
        'fullText.list',
        `fullText.block.18.${paragraphIndex + 1}`,
      ),
    ).toBe(true);
  });
});
