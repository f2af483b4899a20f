import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';

import {usePresentation} from './presentation';
import {useAnnouncement} from './useAnnouncement';
import {useStore} from '../data/store/storeHooks';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const MessageContext = createContext(null);
const ShowMessageContext = createContext(null);

/** Holds the one brief message that the focused page shows. */
export function MessageProvider({children}) {
  const [message, setMessage] = useState(null);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const isBrief = !message.onUndo && !message.isError;
    const timeoutId = setTimeout(
      () => setMessage(null),
      isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ShowMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowMessageContext>
  );
}

export function useCurrentMessage() {
  return useContext(MessageContext);
}

/** Returns `showMessage({text, onUndo, isError})`. Passing null hides the message. */
export function useShowMessage() {
  return useContext(ShowMessageContext);
}

/** Returns `dispatch(action)`, which shows a failed write and resolves to whether it was stored. */
export function useDispatch() {
  const store = useStore();
  const showMessage = useShowMessage();
  const {getText} = usePresentation();
  return useCallback(
    async (action) => {
      try {
        await store.dispatch(action);
        return true;
      } catch {
        showMessage({text: getText('storage.writeFailed'), isError: true});
        return false;
      }
    },
    [store, showMessage, getText],
  );
}

/** Like `useDispatch`, for saves that the reader did not ask for: only the first failure is shown. */
export function useBackgroundDispatch() {
  const store = useStore();
  const dispatch = useDispatch();
  const hasFailedRef = useRef(false);
  return useCallback(
    async (action) => {
      if (hasFailedRef.current) {
        await store.dispatch(action).catch(() => {});
      } else {
        hasFailedRef.current = !(await dispatch(action));
      }
    },
    [store, dispatch],
  );
}
