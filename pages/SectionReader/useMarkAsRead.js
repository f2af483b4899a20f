import {useCallback, useRef} from 'react';

import {useDispatch, useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {sectionRead, sectionReadUndone} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {useStore} from '../../data/store/storeHooks';
import {toStoredDateTime} from '../../logic/dates/storedDates';
import {hasReadEntry} from '../../logic/progress/readLog';

/** Returns `markAsRead`, and `markOnScrollEnd`, which acts only if this visit has not marked yet. */
export function useMarkAsRead(sectionId) {
  const {getText} = usePresentation();
  const {getCurrentTime} = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();
  const hasMarkedRef = useRef(false);

  const markAsRead = useCallback(async () => {
    hasMarkedRef.current = true;
    const entry = {sectionId, readAt: toStoredDateTime(getCurrentTime())};
    if (hasReadEntry(store.getState().records.readLog, entry)) {
      return;
    }
    if (await dispatch(sectionRead(entry))) {
      showMessage({
        text: getText('reader.markedAsRead'),
        onUndo: () => dispatch(sectionReadUndone(entry)),
      });
    }
  }, [sectionId, getCurrentTime, store, dispatch, showMessage, getText]);

  const markOnScrollEnd = useCallback(() => {
    if (!hasMarkedRef.current) {
      markAsRead();
    }
  }, [markAsRead]);

  return {markAsRead, markOnScrollEnd};
}
