import ChoiceSetting from './ChoiceSetting';
import SettingsGroup from './SettingsGroup';
import LinkButton from '../../components/buttons/LinkButton';
import SwitchRow from '../../components/inputs/SwitchRow';
import {useDispatch, useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import Text from '../../components/text/Text';
import {DAILY_MODES} from '../../data/storage/recordValidators';
import {settingsChanged} from '../../data/store/actions';
import {useSetting} from '../../data/store/storeHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {formatDate} from '../../logic/dates/formatDate';
import {formatAudioRate} from '../../logic/localization/formatNumber';
import {AUDIO_RATES} from '../../logic/playback/playbackReducer';

export default function StudySettings() {
  const {lang, translate} = usePresentation();
  const dailyMode = useSetting('dailyMode');
  const startDate = useSetting('startDate');
  const isStreakHidden = useSetting('isStreakHidden');
  const todayDate = useTodayDate();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();

  async function restartCalendar() {
    if (await dispatch(settingsChanged({startDate: todayDate}))) {
      showMessage({
        text: translate('settings.calendarRestarted'),
        onUndo: () => dispatch(settingsChanged({startDate})),
      });
    }
  }

  return (
    <SettingsGroup title={translate('settings.studyGroup')}>
      <ChoiceSetting
        field="audioRate"
        icon="speed"
        label={translate('settings.audioRate')}
        options={AUDIO_RATES.map((value) => ({
          value,
          label: formatAudioRate(value, lang),
        }))}
      />
      <ChoiceSetting
        field="dailyMode"
        icon="event-note"
        label={translate('settings.dailyMode')}
        options={DAILY_MODES.map((value) => ({
          value,
          label: translate(`settings.${value}`),
        }))}>
        <Text variant="caption" color="textSecondary">
          {translate(`settings.${dailyMode}Hint`, {
            date: formatDate(startDate, lang),
          })}
        </Text>
        {dailyMode === 'calendar' && (
          <LinkButton
            icon="restart-alt"
            label={translate('settings.restartCalendar')}
            disabled={startDate === todayDate}
            testID="settings.restartCalendar"
            onPress={restartCalendar}
          />
        )}
      </ChoiceSetting>
      <SwitchRow
        icon="visibility-off"
        label={translate('settings.hideStreak')}
        hint={translate('settings.hideStreakHint')}
        value={isStreakHidden}
        testID="settings.hideStreak"
        onChange={(value) => dispatch(settingsChanged({isStreakHidden: value}))}
      />
    </SettingsGroup>
  );
}
