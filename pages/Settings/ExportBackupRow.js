import IconRow from '../../components/IconRow';
import {useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {
  BACKUP_KEY_PREFIXES,
  createBackup,
} from '../../data/storage/backupFormat';
import {useServices} from '../../data/store/servicesContext';
import {useStore} from '../../data/store/storeHooks';
import {getRecordedDate, toStoredDateTime} from '../../logic/dates/storedDates';

export default function ExportBackupRow() {
  const {getText} = usePresentation();
  const {fileTransfer, getCurrentTime} = useServices();
  const store = useStore();
  const showMessage = useShowMessage();

  const [isExporting, exportBackup] = useExclusiveTask(async () => {
    try {
      await store.loadPrefixes(BACKUP_KEY_PREFIXES);
      const exportedAt = toStoredDateTime(getCurrentTime());
      const backup = createBackup(store.getState().records, exportedAt);
      await fileTransfer.shareFile({
        name: `dewlight-backup-${getRecordedDate(exportedAt)}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(backup, null, 2),
      });
    } catch {
      showMessage({text: getText('backup.exportFailed'), isError: true});
    }
  });

  return (
    <IconRow
      icon="file-upload"
      label={getText('backup.export')}
      hint={getText('backup.exportHint')}
      disabled={isExporting}
      aria-busy={isExporting}
      testID="settings.exportBackup"
      onPress={exportBackup}
    />
  );
}
