import {memoize} from '../memoize';

const getNumberFormat = memoize((lang) => new Intl.NumberFormat(lang));

export function formatNumber(number, lang) {
  return getNumberFormat(lang).format(number);
}

export function formatAudioRate(audioRate, lang) {
  return `${formatNumber(audioRate, lang)}×`;
}
