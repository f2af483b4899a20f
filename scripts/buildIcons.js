// Draws the source images of the app icon and splash screen from the brand mark.
import {resolveProjectPath} from './projectFiles';
import mark from '../assets/images/mark.json';
import {launchChromium} from '../e2e/support/launchChromium';
import {MARK_COLORS} from '../styles/colors';

const IMAGE_SIZE = 1024;

const COLOR_MARK = `<path d="${mark.drop}" fill="${MARK_COLORS.drop}"/><path d="${mark.spark}" fill="${MARK_COLORS.spark}"/>`;
const MONOCHROME_MARK = `<path d="${mark.drop}${mark.spark}" fill-rule="evenodd"/>`;
const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#f8f1dc"/><stop offset="1" stop-color="#d5e6df"/></linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <path d="M0 72C18 60 30 78 52 76S84 62 100 68V100H0Z" fill="#bcd5cd"/>
  <path d="M0 88C22 78 38 92 60 89S88 80 100 83V100H0Z" fill="#93b5b3"/>`;

function centerMark(markup, scale) {
  const margin = 50 * (1 - scale);
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${markup}</g>`;
}

// Android masks an adaptive icon to about the middle 60%.
const IMAGES = {
  'icon.png': LANDSCAPE + centerMark(COLOR_MARK, 0.68),
  'adaptive-icon-background.png': LANDSCAPE,
  'adaptive-icon-foreground.png': centerMark(COLOR_MARK, 0.48),
  'adaptive-icon-monochrome.png': centerMark(MONOCHROME_MARK, 0.48),
  'splash.png': COLOR_MARK,
};

async function buildIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({
    viewport: {width: IMAGE_SIZE, height: IMAGE_SIZE},
  });
  for (const [fileName, markup] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${mark.viewBox}">${markup}</svg>`,
    );
    await page.screenshot({
      path: resolveProjectPath('assets/images', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

buildIcons();
