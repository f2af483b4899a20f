import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {useDispatch, useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {
  draftChanged,
  reflectionDeleted,
  reflectionSaved,
} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {useThrottledSave} from '../../data/store/useThrottledSave';
import {toStoredDateTime} from '../../logic/dates/storedDates';
import {isBlank} from '../../logic/reflections/reflectionText';

/**
 * Holds the text being edited and keeps it stored as a draft. Leaving waits for the
 * draft to be stored; if that fails, `isLeaveBlocked` asks the reader to decide.
 */
export function useReflectionEditing({identity, reflection, draft}) {
  const navigation = useNavigation();
  const {getText} = usePresentation();
  const {getCurrentTime} = useServices();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();
  const throttle = useThrottledSave();
  const storedText = (draft ?? reflection)?.text ?? '';
  const [text, setText] = useState(storedText);
  const [isLeaveBlocked, setIsLeaveBlocked] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const isCommittingRef = useRef(false);

  const createNote = (noteText) => ({
    ...identity,
    text: noteText,
    updatedAt: toStoredDateTime(getCurrentTime()),
  });
  const saveDraft = (draftText) =>
    dispatch(draftChanged(createNote(draftText)));

  usePreventRemove(
    !isClosing && !isBlank(text) && text !== storedText,
    async () => {
      throttle.cancel();
      const isStored = await saveDraft(text);
      setIsClosing(isStored);
      setIsLeaveBlocked(!isStored);
    },
  );

  // Runs after the render in which `isClosing` has lifted the guard above.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  async function commitAndClose(action, messageKey) {
    // A kill before the draft is removed must not leave one older than the saved text.
    throttle.flush();
    isCommittingRef.current = true;
    if (await dispatch(action)) {
      showMessage({text: getText(messageKey)});
      setIsClosing(true);
    } else {
      isCommittingRef.current = false;
    }
  }

  const [isSaving, saveReflection] = useExclusiveTask(() => {
    const note = createNote(text);
    const createdAt = reflection?.createdAt ?? note.updatedAt;
    const isUnchanged = text === reflection?.text;
    return commitAndClose(
      reflectionSaved(isUnchanged ? reflection : {...note, createdAt}),
      'reflection.saved',
    );
  });

  return {
    text,
    isSaving,
    isLeaveBlocked,
    saveReflection,
    changeText(nextText) {
      // A keystroke during Save or Delete would bring the draft back.
      if (!isCommittingRef.current) {
        setText(nextText);
        throttle.schedule(() => saveDraft(nextText));
      }
    },
    deleteReflection: () =>
      commitAndClose(reflectionDeleted(identity), 'reflection.deleted'),
    cancelLeave: () => setIsLeaveBlocked(false),
    confirmLeave() {
      setIsLeaveBlocked(false);
      setIsClosing(true);
    },
  };
}
