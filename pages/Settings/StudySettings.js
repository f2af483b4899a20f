import ChoiceSetting from './ChoiceSetting';
import SettingsGroup from './SettingsGroup';
import LinkButton from '../../components/buttons/LinkButton';
import SwitchRow from '../../components/inputs/SwitchRow';
import {useDispatch, useShowMessage} from '../../components/messages';
import {usePresentation} from '../../components/presentation';
import StyledText from '../../components/text/StyledText';
import {DAILY_MODES} from '../../data/storage/recordValidators';
import {settingsChanged} from '../../data/store/actions';
import {useSetting} from '../../data/store/storeHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {formatAudioRate} from '../../logic/localization/formatNumber';
import {AUDIO_RATES} from '../../logic/playback/playbackReducer';

export default function StudySettings() {
  const {lang, getText} = usePresentation();
  const dailyMode = useSetting('dailyMode');
  const startDate = useSetting('startDate');
  const isStreakHidden = useSetting('isStreakHidden');
  const todayDate = useTodayDate();
  const dispatch = useDispatch();
  const showMessage = useShowMessage();

  async function restartCalendar() {
    if (await dispatch(settingsChanged({startDate: todayDate}))) {
      showMessage({
        text: getText('settings.calendarRestarted'),
        onUndo: () => dispatch(settingsChanged({startDate})),
      });
    }
  }

  return (
    <SettingsGroup title={getText('settings.studyGroup')}>
      <ChoiceSetting
        field="audioRate"
        icon="speed"
        label={getText('settings.audioRate')}
        options={AUDIO_RATES.map((value) => ({
          value,
          label: formatAudioRate(value, lang),
        }))}
      />
      <ChoiceSetting
        field="dailyMode"
        icon="event-note"
        label={getText('settings.dailyMode')}
        options={DAILY_MODES.map((value) => ({
          value,
          label: getText(`settings.${value}`),
        }))}>
        <StyledText variant="caption" color="textSecondary">
          {getText(`settings.${dailyMode}Hint`, {
            date: formatDisplayDate(startDate, lang),
          })}
        </StyledText>
        {dailyMode === 'calendar' && (
          <LinkButton
            icon="restart-alt"
            label={getText('settings.restartCalendar')}
            disabled={startDate === todayDate}
            testID="settings.restartCalendar"
            onPress={restartCalendar}
          />
        )}
      </ChoiceSetting>
      <SwitchRow
        icon="visibility-off"
        label={getText('settings.hideStreak')}
        hint={getText('settings.hideStreakHint')}
        value={isStreakHidden}
        testID="settings.hideStreak"
        onChange={(value) => dispatch(settingsChanged({isStreakHidden: value}))}
      />
    </SettingsGroup>
  );
}
