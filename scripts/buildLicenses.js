// Collects the licence texts that About shows: fonts, narration, data and every bundled package.
import fs from 'node:fs';

import {dependencies} from '../package.json';
import {FONT_PACKAGES} from './fonts/fontPackages';
import {buildReleaseBundle} from './native/releaseBundle';
import {resolveProjectPath} from './projectFiles';
import {writeJsonFile} from './writeJsonFile';

const APACHE_LICENSE_PATH = 'assets/licenses/apache-2.0.txt';

const ASSET_WORKS = [
  ...Object.entries(FONT_PACKAGES).map(([family, packageName]) => [
    family.replace(/([a-z])([A-Z])/g, '$1 $2'),
    'OFL-1.1',
    `node_modules/${packageName}/LICENSE_FONT`,
  ]),
  [
    'gcin-voice recordings',
    'LGPL-3.0',
    'assets/licenses/narration-gcin-voice.txt',
  ],
  ['Festival', 'Festival licence', 'assets/licenses/narration-festival.txt'],
  [
    'CMU ARCTIC SLT HTS voice',
    'BSD-style',
    'assets/licenses/narration-hts-voice.txt',
  ],
  [
    'CMU pronouncing dictionary',
    'BSD-style',
    'assets/licenses/narration-cmu-lexicon.txt',
  ],
  ['Material Icons (Google)', 'Apache-2.0', APACHE_LICENSE_PATH],
  [
    'OpenCC character tables (Carbo Kuo and contributors)',
    'Apache-2.0',
    APACHE_LICENSE_PATH,
  ],
  ['AndroidX, ExoPlayer and OkHttp', 'Apache-2.0', APACHE_LICENSE_PATH],
];

const readText = (path) => fs.readFileSync(resolveProjectPath(path), 'utf8');

function findShippedPackageDirectories() {
  const bundledDirectories = ['android', 'ios']
    .flatMap((platform) => buildReleaseBundle(platform).sourcePaths)
    .flatMap(
      (sourcePath) =>
        sourcePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
    );
  const directDirectories = Object.keys(dependencies).map(
    (name) => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

function readPackageWork(directory) {
  const {name, license, repository} = JSON.parse(
    readText(`${directory}/package.json`),
  );
  const fileName = fs
    .readdirSync(resolveProjectPath(directory))
    .find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readText(`${directory}/${fileName}`)
    : `Distributed under the ${license} licence. Source: ${repository?.url ?? repository}`;
  return {name, license, text};
}

function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

const packageWorks = new Map(
  findShippedPackageDirectories()
    .map(readPackageWork)
    .map((work) => [work.name, work]),
);
const works = [
  ...ASSET_WORKS.map(([name, license, path]) => ({
    name,
    license,
    text: readText(path),
  })),
  ...[...packageWorks.keys()].sort().map((name) => packageWorks.get(name)),
];
const paragraphs = [
  ...new Set(works.flatMap(({text}) => splitParagraphs(text))),
];

writeJsonFile('data/content/licenses.json', {
  works: works.map(({name, license, text}) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map((paragraph) =>
      paragraphs.indexOf(paragraph),
    ),
  })),
  paragraphs,
});
