import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import {useDispatch, useShowMessage} from '../../components/messages';
import Dialog from '../../components/popups/Dialog';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {
  BACKUP_KEY_PREFIXES,
  BackupError,
  readBackupFile,
} from '../../data/storage/backupFormat';
import {hasReadingHistory} from '../../data/storage/mergeBackup';
import {backupImported} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {useStore, useStoreState} from '../../data/store/storeHooks';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {getRecordedDate} from '../../logic/dates/storedDates';
import {createTranslator} from '../../logic/localization/createTranslator';
import {formatNumber} from '../../logic/localization/formatNumber';

const COUNT_LABEL_KEYS = {
  readLog: 'backup.readings',
  bookmarks: 'bookmarks.title',
  quizAttempts: 'backup.quizAttempts',
  reflections: 'backup.reflections',
  drafts: 'backup.drafts',
};

function ImportConfirmation({backup, onConfirm, onClose}) {
  const {lang, getText} = usePresentation();
  const areSettingsKept = useStoreState(({records}) =>
    hasReadingHistory(records),
  );
  return (
    <Dialog
      title={getText('backup.confirmTitle')}
      message={getText('backup.confirmMessage', {
        date: formatDisplayDate(getRecordedDate(backup.exportedAt), lang),
      })}
      confirmLabel={getText('backup.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}>
      <Card tint="background" style={styles.counts}>
        {Object.entries(COUNT_LABEL_KEYS).map(([field, labelKey]) => (
          <View
            key={field}
            accessible
            testID={`backup.count.${field}`}
            style={styles.count}>
            <StyledText style={styles.countLabel}>
              {getText(labelKey)}
            </StyledText>
            <StyledText variant="label">
              {formatNumber(backup[field].length, lang)}
            </StyledText>
          </View>
        ))}
      </Card>
      <StyledText variant="caption" color="textSecondary">
        {getText(
          areSettingsKept ? 'backup.settingsKept' : 'backup.settingsIncluded',
        )}
      </StyledText>
      {backup.damagedCount > 0 && (
        <StyledText variant="caption" color="error">
          {getText('backup.skipped', {count: backup.damagedCount})}
        </StyledText>
      )}
    </Dialog>
  );
}

export default function ImportBackupRow() {
  const {getText} = usePresentation();
  const {fileTransfer} = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();
  const [backup, setBackup] = useState(null);
  const [errorKey, setErrorKey] = useState(null);

  const [isReading, pickBackup] = useExclusiveTask(async () => {
    try {
      const file = await fileTransfer.pickFile();
      setBackup(file && (await readBackupFile(file)));
    } catch (error) {
      const reason = error instanceof BackupError ? error.reason : 'unreadable';
      setErrorKey(`backup.errors.${reason}`);
    }
  });

  const [isImporting, importBackup] = useExclusiveTask(async () => {
    setBackup(null);
    try {
      await store.loadPrefixes(BACKUP_KEY_PREFIXES);
    } catch {
      showMessage({text: getText('storage.readFailedTitle'), isError: true});
      return;
    }
    if (await dispatch(backupImported(backup))) {
      // The import may have changed the language.
      const {lang} = store.getState().records.settings;
      showMessage({text: createTranslator(lang)('backup.imported')});
    }
  });

  return (
    <>
      <IconRow
        icon="file-download"
        label={getText('backup.import')}
        hint={getText('backup.importHint')}
        disabled={isReading || isImporting}
        aria-busy={isReading || isImporting}
        testID="settings.importBackup"
        onPress={pickBackup}
      />
      {backup && (
        <ImportConfirmation
          backup={backup}
          onConfirm={importBackup}
          onClose={() => setBackup(null)}
        />
      )}
      {errorKey && (
        <Dialog
          title={getText('backup.errorTitle')}
          message={getText(errorKey)}
          onClose={() => setErrorKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {gap: 8},
  count: {flexDirection: 'row', justifyContent: 'space-between', gap: 12},
  countLabel: {flexShrink: 1},
});
