import {getRecordType} from '../../data/storage/recordKeys';
import {useStore, useStoreState} from '../../data/store/storeHooks';
import {usePresentation} from '../presentation';
import Popup from './Popup';
import Text from '../text/Text';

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
  const {translate} = usePresentation();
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
    <Popup
      title={translate('storage.damagedTitle')}
      message={translate('storage.damaged')}
      onClose={acknowledgeDamage}>
      {[...labelKeys].map((labelKey) => (
        <Text key={labelKey} variant="label">
          {translate(labelKey)}
        </Text>
      ))}
    </Popup>
  );
}
