import {decode} from 'html-entities';

// Requires a tag name and quoted attributes, so "p < 0.05" is not a tag.
const TAG_PATTERN = /<\/?[a-z][\w:-]*(\s+[\w:-]+=("[^"]*"|'[^']*'))*\s*\/?>/gi;

function getFirstPlainText(values) {
  const markup = Array.isArray(values) ? values[0] : null;
  if (typeof markup !== 'string') {
    return '';
  }
  return decode(markup).replace(TAG_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function isWorkResponse(responseBody) {
  const {status, message, 'message-type': type = 'work'} = responseBody ?? {};
  return (
    status === 'ok' &&
    type === 'work' &&
    ['DOI', 'title', 'issued'].some((field) => message?.[field] !== undefined)
  );
}

/** Returns `{title, year, isRetracted}`. Throws when `responseBody` is not a work record. */
export function parseCrossrefWork(responseBody) {
  if (!isWorkResponse(responseBody)) {
    throw new TypeError('responseBody is not a Crossref work record');
  }
  const {message} = responseBody;
  const title = getFirstPlainText(message.title);
  const subtitle = getFirstPlainText(message.subtitle);
  const year = message.issued?.['date-parts']?.[0]?.[0];

  return {
    title: title ? [title, subtitle].filter(Boolean).join(': ') : null,
    year: Number.isInteger(year) ? year : null,
    isRetracted: (message['updated-by'] ?? []).some(
      (update) => update.type === 'retraction',
    ),
  };
}
