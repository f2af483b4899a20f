import moment from 'moment';

import {parseDate} from './storedDates';

const MOMENT_LOCALES = {
  en: {name: 'en', load: () => {}},
  'zh-Hans': {name: 'zh-cn', load: () => require('moment/locale/zh-cn')},
  'zh-Hant': {name: 'zh-tw', load: () => require('moment/locale/zh-tw')},
  ja: {name: 'ja', load: () => require('moment/locale/ja')},
  ko: {name: 'ko', load: () => require('moment/locale/ko')},
  vi: {name: 'vi', load: () => require('moment/locale/vi')},
  th: {name: 'th', load: () => require('moment/locale/th')},
  hi: {name: 'hi', load: () => require('moment/locale/hi')},
  de: {name: 'de', load: () => require('moment/locale/de')},
  fr: {name: 'fr', load: () => require('moment/locale/fr')},
  es: {name: 'es', load: () => require('moment/locale/es')},
  pt: {name: 'pt-br', load: () => require('moment/locale/pt-br')},
};

/** Returns moment's locale data for `lang`, loading it on first use. */
export function getDateLocale(lang) {
  const {name, load} = MOMENT_LOCALES[lang];
  load();
  // Loading a locale also selects it globally.
  moment.locale('en');
  return moment.localeData(name);
}

/** Formats a `YYYY-MM-DD` date for display with a moment `pattern`. */
export function formatDisplayDate(date, lang, pattern = 'LL') {
  const locale = getDateLocale(lang);
  const text = parseDate(date)
    .locale(MOMENT_LOCALES[lang].name)
    .format(pattern);
  // preparse converts Devanagari digits to the ASCII digits that the interface uses.
  return locale.preparse(text);
}
