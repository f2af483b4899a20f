import {useDispatch, useShowMessage} from './messages';
import {usePresentation} from './presentation';
import {bookmarkAdded, bookmarkRemoved} from '../data/store/actions';

/** Returns `removeBookmark(bookmark)`, which offers Undo and resolves to whether it was removed. */
export function useRemoveBookmark() {
  const {getText} = usePresentation();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();

  return async function removeBookmark(bookmark) {
    const isRemoved = await dispatch(bookmarkRemoved(bookmark.sectionId));
    if (isRemoved) {
      showMessage({
        text: getText('bookmarks.removed'),
        onUndo: () => dispatch(bookmarkAdded(bookmark)),
      });
    }
    return isRemoved;
  };
}
