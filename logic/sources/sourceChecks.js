import moment from 'moment';

import {createTaskQueue} from '../async/createTaskQueue';
import {toStoredDateTime} from '../dates/storedDates';

const CACHE_DURATION_DAYS = 30;

/** Returns whether `check` is a success from the 30 days before `currentTime`. */
export function isFreshSuccess(check, currentTime) {
  if (!check?.ok) {
    return false;
  }
  const ageDays = moment(currentTime).diff(check.checkedAt, 'days', true);
  return ageDays >= 0 && ageDays < CACHE_DURATION_DAYS;
}

/**
 * Returns `checkSource(doi, cachedCheck)`, which resolves to a SourceCheck record,
 * or to null when the device is offline. Requests run one at a time.
 */
export function createSourceChecker({verifyDoi, isOnline, getCurrentTime}) {
  const enqueue = createTaskQueue();

  function createCheck(doi, ok, work) {
    const checkedAt = toStoredDateTime(getCurrentTime());
    return {doi: doi.toLowerCase(), ...work, checkedAt, ok};
  }

  return async function checkSource(doi, cachedCheck) {
    if (!(await isOnline())) {
      return null;
    }
    if (isFreshSuccess(cachedCheck, getCurrentTime())) {
      return cachedCheck;
    }
    try {
      return createCheck(doi, true, await enqueue(() => verifyDoi(doi)));
    } catch {
      const emptyWork = {title: null, year: null, isRetracted: false};
      return (await isOnline()) ? createCheck(doi, false, emptyWork) : null;
    }
  };
}
