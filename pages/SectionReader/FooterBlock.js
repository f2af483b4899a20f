import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import ButtonRow, {ROW_BUTTON_STYLE} from '../../components/buttons/ButtonRow';
import LabeledButton from '../../components/buttons/LabeledButton';
import Touchable from '../../components/buttons/Touchable';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import StyledText from '../../components/text/StyledText';
import {getSectionText} from '../../data/content/sectionAccessors';
import {useRecord} from '../../data/store/storeHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {SECTION_COUNT} from '../../logic/content/structure';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {getReadDates} from '../../logic/progress/readLog';
import {PAGE_MARGIN} from '../../styles/layout';

function AdjacentSectionButton({direction, sectionId, onPress}) {
  const {lang, getText} = usePresentation();
  const isNext = direction === 'next';
  const alignment = {textAlign: isNext ? 'right' : 'left'};
  return (
    <Touchable
      testID={`reader.${direction}`}
      onPress={() => onPress(sectionId)}
      style={[styles.adjacent, isNext && styles.next]}>
      <Icon name={isNext ? 'chevron-right' : 'chevron-left'} color="primary" />
      <View style={styles.adjacentLabels}>
        <StyledText variant="caption" color="textSecondary" style={alignment}>
          {getText(`reader.${direction}`)}
        </StyledText>
        <ContentText
          record={getSectionText(sectionId, lang)}
          field="title"
          variant="serifSmall"
          style={alignment}
        />
      </View>
    </Touchable>
  );
}

export default function FooterBlock({
  sectionId,
  onMarkAsRead,
  onSectionChange,
}) {
  const navigation = useNavigation();
  const {lang, getText} = usePresentation();
  const readDates = getReadDates(useRecord('readLog'), sectionId);
  const isReadToday = readDates.includes(useTodayDate());

  return (
    <View style={styles.footer}>
      <ButtonRow>
        <LabeledButton
          icon="quiz"
          label={getText('reader.quiz')}
          testID="reader.quiz"
          onPress={() => navigation.navigate('Quiz', {sectionId})}
          style={styles.action}
        />
        <LabeledButton
          kind={isReadToday ? 'secondary' : 'primary'}
          icon={isReadToday ? 'check-circle' : 'check'}
          label={getText(
            isReadToday ? 'reader.readToday' : 'reader.markAsRead',
          )}
          disabled={isReadToday}
          testID="reader.markAsRead"
          onPress={onMarkAsRead}
          style={[styles.action, styles.undimmed]}
        />
      </ButtonRow>
      {readDates.length > 0 && !isReadToday && (
        <StyledText
          variant="caption"
          color="textSecondary"
          style={styles.lastRead}>
          {getText('reader.lastRead', {
            date: formatDisplayDate(readDates[readDates.length - 1], lang),
          })}
        </StyledText>
      )}
      <Divider />
      <View style={styles.adjacentRow}>
        {sectionId > 1 && (
          <AdjacentSectionButton
            direction="previous"
            sectionId={sectionId - 1}
            onPress={onSectionChange}
          />
        )}
        {sectionId < SECTION_COUNT && (
          <AdjacentSectionButton
            direction="next"
            sectionId={sectionId + 1}
            onPress={onSectionChange}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the message bar clear of the buttons.
  footer: {
    gap: 20,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 28,
    paddingBottom: 76,
  },
  action: {...ROW_BUTTON_STYLE, minWidth: '45%'},
  undimmed: {opacity: 1},
  lastRead: {textAlign: 'center', marginTop: -8},
  adjacentRow: {flexDirection: 'row', gap: 12, marginHorizontal: -6},
  adjacent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 48,
  },
  next: {flexDirection: 'row-reverse'},
  adjacentLabels: {flex: 1},
});
