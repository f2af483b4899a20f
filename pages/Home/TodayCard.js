import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Landscape from './Landscape';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import StyledText from '../../components/text/StyledText';
import {getSection, getSectionText} from '../../data/content/sectionAccessors';
import {useLatestReading} from '../../data/store/progressHooks';
import {estimateReadingMinutes} from '../../logic/content/estimateReadingMinutes';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {ORIGINAL_LANGUAGE} from '../../logic/localization/languages';
import {getLandscapePalette} from '../../styles/landscapePalettes';
import {RADII} from '../../styles/layout';

const ACTION_LABEL_KEYS = {
  unread: 'home.begin',
  started: 'home.continue',
  read: 'home.readAgain',
};

export default function TodayCard({sectionId, todayDate}) {
  const navigation = useNavigation();
  const {state, lastReadDate} = useLatestReading(sectionId);
  const {colors, isDark, lang, getText} = usePresentation();
  const palette = getLandscapePalette(sectionId, isDark);
  const sectionText = getSectionText(sectionId, lang);
  const dateText = formatDisplayDate(
    todayDate,
    lang,
    getText('formats.weekdayAndDate'),
  );
  const details = [
    getText('common.section', {sectionId}),
    state === 'read' && lastReadDate !== todayDate
      ? getText('reader.lastRead', {
          date: formatDisplayDate(lastReadDate, lang),
        })
      : getText(`states.${state}`),
    getText('home.minutes', {count: estimateReadingMinutes(sectionText)}),
  ];

  function openSection() {
    // Reading again starts at the top.
    const blockKey = state === 'read' ? 'title' : undefined;
    navigation.navigate('SectionReader', {sectionId, blockKey});
  }

  return (
    <Touchable
      testID="home.today"
      onPress={openSection}
      style={[styles.card, {boxShadow: `0 6px 18px ${colors.shadow}`}]}>
      <View style={styles.scene}>
        <Landscape sectionId={sectionId} palette={palette} />
        <StyledText
          variant="overline"
          style={[styles.date, {color: palette.skyText}]}>
          {`${getText('home.today')} · ${dateText}`}
        </StyledText>
        <StyledText
          aria-hidden
          variant="serif"
          lang={ORIGINAL_LANGUAGE}
          allowFontScaling={false}
          style={[styles.originalTitle, {color: palette.skyText}]}>
          {[...getSection(sectionId).originalTitle].join('\n')}
        </StyledText>
      </View>
      <View style={[styles.body, {backgroundColor: palette.ground}]}>
        <StyledText
          variant="caption"
          testID="home.todayDetails"
          style={{color: palette.onGroundSecondary}}>
          {details.join(' · ')}
        </StyledText>
        <ContentText
          record={sectionText}
          field="title"
          variant="display"
          style={[styles.title, {color: palette.onGround}]}
        />
        <View style={[styles.action, {backgroundColor: palette.button}]}>
          <StyledText
            variant="label"
            style={[styles.actionLabel, {color: palette.onButton}]}>
            {getText(ACTION_LABEL_KEYS[state])}
          </StyledText>
          <Icon
            name="arrow-forward"
            size={20}
            style={{color: palette.onButton}}
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.todayCard, overflow: 'hidden'},
  scene: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    minHeight: 216,
    paddingHorizontal: 20,
    paddingTop: 16,
  },
  date: {flex: 1, paddingTop: 2},
  originalTitle: {fontSize: 18, lineHeight: 22},
  body: {
    marginTop: -1,
    paddingHorizontal: 20,
    paddingTop: 4,
    paddingBottom: 20,
  },
  title: {fontSize: 26, marginTop: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    marginTop: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  actionLabel: {flexShrink: 1, textAlign: 'center'},
});
