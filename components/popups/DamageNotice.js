import {getRecordType} from '../../data/storage/recordKeys';
import {useStore, useStoreState} from '../../data/store/storeHooks';
import {usePresentation} from '../presentation';
import Dialog from './Dialog';
import StyledText from '../text/StyledText';

const RECORD_LABEL_KEYS = {
  settings: 'settings.title',
  bookmarks: 'bookmarks.title',
  progress: 'storage.positions',
  fullTextPosition: 'storage.positions',
  readLog: 'backup.readings',
  quizAttempts: 'backup.quizAttempts',
  reflection: 'backup.reflections',
  draft: 'backup.drafts',
};

/** Tells the reader which kinds of stored record were found damaged. */
export default function DamageNotice() {
  const {getText} = usePresentation();
  const {acknowledgeDamage} = useStore();
  const damagedKeys = useStoreState((state) => state.damagedKeys);
  if (damagedKeys.length === 0) {
    return null;
  }
  const labelKeys = new Set(
    damagedKeys.map(
      (key) => RECORD_LABEL_KEYS[getRecordType(key)] ?? 'storage.otherData',
    ),
  );
  return (
    <Dialog
      title={getText('storage.damagedTitle')}
      message={getText('storage.damaged')}
      onClose={acknowledgeDamage}>
      {[...labelKeys].map((labelKey) => (
        <StyledText key={labelKey} variant="label">
          {getText(labelKey)}
        </StyledText>
      ))}
    </Dialog>
  );
}
