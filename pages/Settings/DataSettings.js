import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ExportBackupRow from './ExportBackupRow';
import ImportBackupRow from './ImportBackupRow';
import SettingsGroup from './SettingsGroup';
import IconRow from '../../components/IconRow';
import {useDispatch, useShowMessage} from '../../components/messages';
import Popup from '../../components/popups/Popup';
import {usePresentation} from '../../components/presentation';
import {progressReset} from '../../data/store/actions';

function ResetProgressRow() {
  const {translate} = usePresentation();
  const [isConfirming, setIsConfirming] = useState(false);
  const dispatch = useDispatch();
  const showMessage = useShowMessage();

  async function resetProgress() {
    setIsConfirming(false);
    if (await dispatch(progressReset())) {
      showMessage({text: translate('settings.resetDone')});
    }
  }

  return (
    <>
      <IconRow
        isDestructive
        icon="restart-alt"
        label={translate('settings.reset')}
        testID="settings.reset"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Popup
          isDestructive
          title={translate('settings.resetTitle')}
          message={translate('settings.resetMessage')}
          confirmLabel={translate('settings.resetConfirm')}
          onConfirm={resetProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function DataSettings() {
  const navigation = useNavigation();
  const {translate} = usePresentation();
  return (
    <>
      <SettingsGroup title={translate('settings.dataGroup')}>
        <ExportBackupRow />
        <ImportBackupRow />
        <ResetProgressRow />
      </SettingsGroup>
      <SettingsGroup>
        <IconRow
          icon="info-outline"
          label={translate('about.title')}
          testID="settings.about"
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </>
  );
}
