import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ExportBackupRow from './ExportBackupRow';
import ImportBackupRow from './ImportBackupRow';
import SettingsGroup from './SettingsGroup';
import IconRow from '../../components/IconRow';
import {useDispatch, useShowMessage} from '../../components/messages';
import Dialog from '../../components/popups/Dialog';
import {usePresentation} from '../../components/presentation';
import {progressReset} from '../../data/store/actions';

function ResetProgressRow() {
  const {getText} = usePresentation();
  const [isConfirming, setIsConfirming] = useState(false);
  const dispatch = useDispatch();
  const showMessage = useShowMessage();

  async function resetProgress() {
    setIsConfirming(false);
    if (await dispatch(progressReset())) {
      showMessage({text: getText('settings.resetDone')});
    }
  }

  return (
    <>
      <IconRow
        isDestructive
        icon="restart-alt"
        label={getText('settings.reset')}
        testID="settings.reset"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={getText('settings.resetTitle')}
          message={getText('settings.resetMessage')}
          confirmLabel={getText('settings.resetConfirm')}
          onConfirm={resetProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function DataSettings() {
  const navigation = useNavigation();
  const {getText} = usePresentation();
  return (
    <>
      <SettingsGroup title={getText('settings.dataGroup')}>
        <ExportBackupRow />
        <ImportBackupRow />
        <ResetProgressRow />
      </SettingsGroup>
      <SettingsGroup>
        <IconRow
          icon="info-outline"
          label={getText('about.title')}
          testID="settings.about"
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </>
  );
}
