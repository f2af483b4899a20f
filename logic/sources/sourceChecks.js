import moment from 'moment';

import {createTaskQueue} from '../async/createTaskQueue';
import {toStoredDateTime} from '../dates/storedDates';

const CACHE_DURATION_DAYS = 30;

// Crossref's public pool allows one request at a time, whichever screen sends it.
const enqueueRequest = createTaskQueue();

/** Returns whether `check` is a success from the 30 days before `currentTime`. */
export function isFreshSuccess(check, currentTime) {
  if (!check?.ok) {
    return false;
  }
  const ageDays = moment(currentTime).diff(check.checkedAt, 'days', true);
  return ageDays >= 0 && ageDays < CACHE_DURATION_DAYS;
}

/** Resolves to the SourceCheck record of `doi`, or to null when the device is offline. */
export async function checkSource(
  doi,
  cachedCheck,
  {verifyDoi, isOnline, getCurrentTime},
) {
  function createCheck(ok, work) {
    const checkedAt = toStoredDateTime(getCurrentTime());
    return {doi: doi.toLowerCase(), ...work, checkedAt, ok};
  }

  if (!(await isOnline())) {
    return null;
  }
  if (isFreshSuccess(cachedCheck, getCurrentTime())) {
    return cachedCheck;
  }
  try {
    return createCheck(true, await enqueueRequest(() => verifyDoi(doi)));
  } catch {
    const emptyWork = {title: null, year: null, isRetracted: false};
    return (await isOnline()) ? createCheck(false, emptyWork) : null;
  }
}
