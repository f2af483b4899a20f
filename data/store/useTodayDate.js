import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from './servicesContext';
import {
  getMillisecondsUntilMidnight,
  toLocalDate,
} from '../../logic/dates/storedDates';

/** Returns today's date, refreshed at local midnight and on returning to the foreground. */
export function useTodayDate() {
  const {getCurrentTime} = useServices();
  const [todayDate, setTodayDate] = useState(() =>
    toLocalDate(getCurrentTime()),
  );

  useEffect(() => {
    let timeoutId;
    function refreshDate() {
      const currentTime = getCurrentTime();
      setTodayDate(toLocalDate(currentTime));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        refreshDate,
        getMillisecondsUntilMidnight(currentTime),
      );
    }
    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [getCurrentTime]);

  return todayDate;
}
