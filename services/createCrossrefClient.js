import axios from 'axios';

import {parseCrossrefWork} from '../logic/sources/parseCrossrefWork';

const CROSSREF_URL = 'https://api.crossref.org';
const REQUEST_TIMEOUT_MS = 8000;

export function createCrossrefClient({baseUrl = CROSSREF_URL} = {}) {
  /** Resolves to `{title, year, isRetracted}`. Rejects on a timeout or any other response. */
  async function verifyDoi(doi) {
    // The signal covers a body that stalls, which the timeout option of axios does not.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.get(
        `${baseUrl}/works/${encodeURIComponent(doi)}`,
        {
          signal: controller.signal,
          withCredentials: false,
          // false removes the default header of axios.
          headers: {Accept: false},
        },
      );
      return parseCrossrefWork(response.data);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {verifyDoi};
}
