import {loadLanguageContent} from './loadLanguageContent';
import {DEFAULT_LANGUAGE} from '../../logic/localization/languages';

function isMissing(value) {
  if (typeof value === 'object' && value !== null) {
    const values = Object.values(value);
    return values.length === 0 || values.some(isMissing);
  }
  return !value;
}

/**
 * Returns the `fields` of the record that `selectRecord` picks from the content of
 * `lang`. An incomplete field is replaced by the English one and listed in
 * `fallbackFields`.
 */
export function fillFromEnglish(lang, fields, selectRecord) {
  const record = selectRecord(loadLanguageContent(lang)) ?? {};
  const fallbackFields = fields.filter((field) => isMissing(record[field]));
  const englishEntries = fallbackFields.map((field) => [
    field,
    selectRecord(loadLanguageContent(DEFAULT_LANGUAGE))[field],
  ]);
  return {
    ...record,
    ...Object.fromEntries(englishEntries),
    lang,
    fallbackFields,
  };
}

/** Returns the language in which `field` of a record from `fillFromEnglish` is written. */
export function getFieldLanguage(record, field) {
  return record.fallbackFields.includes(field) ? DEFAULT_LANGUAGE : record.lang;
}
