const PHONE_VIEWPORT = {width: 390, height: 844};

const DEFAULT_PARAMETERS = {frame: 'off', build: 'production'};

/**
 * Opens the preview in a new browser context and waits for the first screen.
 * `parameters` become its query string. `page.errors` and `page.requestedUrls` record what happens.
 */
export async function openPreview(
  browser,
  origin,
  {parameters = {}, viewport = PHONE_VIEWPORT, ...contextOptions} = {},
) {
  const context = await browser.newContext({
    viewport,
    locale: 'en-US',
    ...contextOptions,
  });
  const page = await context.newPage();
  page.errors = [];
  page.requestedUrls = [];
  page.on('request', (request) => page.requestedUrls.push(request.url()));
  page.on('pageerror', (error) => page.errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      page.errors.push(message.text());
    }
  });
  const query = new URLSearchParams({...DEFAULT_PARAMETERS, ...parameters});
  await page.goto(`${origin}/?${query}`, {timeout: 120_000});
  await waitUntilLaunched(page);
  return page;
}

export function waitUntilLaunched(page) {
  return page.waitForFunction(
    () => performance.getEntriesByName('homeShown').length > 0,
    null,
    {timeout: 120_000},
  );
}

/** Returns the element with `testId` on the screen in front. */
export function getElement(page, testId) {
  return page.getByTestId(testId).last();
}

/** Clicks each of `testIds` in turn. */
export async function pressElements(page, ...testIds) {
  for (const testId of testIds) {
    await getElement(page, testId).click();
  }
}

/** Scrolls the virtualized Library list until the row of `sectionId` is rendered. */
export async function revealLibraryRow(page, sectionId) {
  while (
    (await getElement(page, `library.section.${sectionId}`).count()) === 0
  ) {
    await getElement(page, 'library.list').evaluate((list) =>
      list.scrollBy(0, 600),
    );
    await page.waitForTimeout(100);
  }
}

/** Opens a section from Home, through the Library. */
export async function openSection(page, sectionId) {
  await pressElements(page, 'home.library');
  await revealLibraryRow(page, sectionId);
  await pressElements(page, `library.section.${sectionId}`);
  await getElement(page, 'reader.block.footer').waitFor();
}

/**
 * Multiplies text sizes as a phone's font size setting does. The browser ignores
 * allowFontScaling and maxFontSizeMultiplier, so they are read from the element's component.
 */
export function applySystemFontScale(page, scale) {
  return page.evaluate((systemScale) => {
    const getScale = (element) => {
      const fiberKey = Object.keys(element).find((key) =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey].return;
      while (typeof fiber.type !== 'string') {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false || props?.maxFontSizeMultiplier) {
          return Math.min(props.maxFontSizeMultiplier ?? 1, systemScale);
        }
        fiber = fiber.return;
      }
      return systemScale;
    };
    const texts = Array.from(
      document.querySelectorAll('[dir], input, textarea'),
    ).map((element) => ({
      element,
      fontSize:
        parseFloat(getComputedStyle(element).fontSize) * getScale(element),
      lineHeight:
        parseFloat(getComputedStyle(element).lineHeight) * getScale(element),
    }));
    texts.forEach(({element, fontSize, lineHeight}) => {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    });
  }, scale);
}
