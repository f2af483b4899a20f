// Generates the table with which search folds Traditional and Japanese characters to Simplified ones.
import {Converter} from 'opencc-js';

import {writeJsonFile} from './writeJsonFile';

const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fff;
const MAX_CONVERSION_COUNT = 5;

// Variants that editions of the sutra use interchangeably and OpenCC keeps apart.
const EXTRA_VARIANTS = {着: '著', 瞋: '嗔'};

const toSimplified = Converter({from: 't', to: 'cn'});
const fromJapanese = Converter({from: 'jp', to: 't'});
const fromTaiwanese = Converter({from: 'tw', to: 't'});

function convertCharacter(character) {
  const simplified = toSimplified(fromTaiwanese(fromJapanese(character)));
  return EXTRA_VARIANTS[simplified] ?? simplified;
}

/** Converts until the result is stable, so that folding is idempotent. */
function findCanonicalCharacter(character) {
  let canonical = character;
  for (let count = 0; count < MAX_CONVERSION_COUNT; count += 1) {
    canonical = convertCharacter(canonical);
  }
  return canonical;
}

const variants = {};
for (let code = FIRST_CODE_POINT; code <= LAST_CODE_POINT; code += 1) {
  const character = String.fromCharCode(code);
  const canonical = findCanonicalCharacter(character);
  // Characters outside the Basic Multilingual Plane would change the length of the text.
  if (canonical !== character && canonical.length === 1) {
    variants[character] = canonical;
  }
}
writeJsonFile('logic/search/hanVariants.json', variants);
