import {launchChromium} from './launchChromium';
import {openPreview} from './openPreview';

/** Registers the hooks that give a test file one browser. Returns `openPage(options)`; see `openPreview`. */
export function setUpBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map((context) => context.close())),
  );
  afterAll(() => browser.close());

  return (options) => openPreview(browser, process.env.PREVIEW_ORIGIN, options);
}
