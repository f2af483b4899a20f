import {StyleSheet, View} from 'react-native';

import Landscape from './Landscape';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import Text from '../../components/text/Text';
import {getSection, getSectionText} from '../../data/content/sectionAccessors';
import {estimateReadingMinutes} from '../../logic/content/estimateReadingMinutes';
import {formatDate} from '../../logic/dates/formatDate';
import {ORIGINAL_LANGUAGE} from '../../logic/localization/languages';
import {getLandscapePalette} from '../../styles/landscapePalettes';
import {RADII} from '../../styles/layout';

const ACTION_LABEL_KEYS = {
  unread: 'home.begin',
  started: 'home.continue',
  read: 'home.readAgain',
};

export default function TodayCard({sectionId, state, todayDate, onPress}) {
  const {colors, isDark, lang, translate} = usePresentation();
  const palette = getLandscapePalette(sectionId, isDark);
  const sectionText = getSectionText(sectionId, lang);
  const dateText = formatDate(
    todayDate,
    lang,
    translate('formats.weekdayAndDate'),
  );
  const details = [
    translate('common.section', {sectionId}),
    translate(`states.${state}`),
    translate('home.minutes', {count: estimateReadingMinutes(sectionText)}),
  ];

  return (
    <Touchable
      testID="home.today"
      onPress={onPress}
      style={[styles.card, {boxShadow: `0 6px 18px ${colors.shadow}`}]}>
      <View style={styles.scene}>
        <Landscape sectionId={sectionId} palette={palette} />
        <Text variant="overline" style={[styles.date, {color: palette.ink}]}>
          {`${translate('home.today')} · ${dateText}`}
        </Text>
        <Text
          aria-hidden
          variant="serif"
          lang={ORIGINAL_LANGUAGE}
          allowFontScaling={false}
          style={[styles.originalTitle, {color: palette.ink}]}>
          {[...getSection(sectionId).originalTitle].join('\n')}
        </Text>
      </View>
      <View style={[styles.body, {backgroundColor: palette.ground}]}>
        <Text
          variant="caption"
          testID="home.todayDetails"
          style={{color: palette.onGroundSecondary}}>
          {details.join(' · ')}
        </Text>
        <ContentText
          record={sectionText}
          field="title"
          variant="display"
          style={[styles.title, {color: palette.onGround}]}
        />
        <View style={[styles.action, {backgroundColor: palette.button}]}>
          <Text
            variant="label"
            style={[styles.actionLabel, {color: palette.onButton}]}>
            {translate(ACTION_LABEL_KEYS[state])}
          </Text>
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
