import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import ButtonRow, {ROW_BUTTON_STYLE} from '../../components/buttons/ButtonRow';
import TextButton from '../../components/buttons/TextButton';
import Touchable from '../../components/buttons/Touchable';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import Text from '../../components/text/Text';
import {getSectionText} from '../../data/content/sectionAccessors';
import {useRecord} from '../../data/store/storeHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {SECTION_COUNT} from '../../logic/content/structure';
import {formatDate} from '../../logic/dates/formatDate';
import {getReadDates} from '../../logic/progress/readLog';
import {PAGE_MARGIN} from '../../styles/layout';

function AdjacentSectionButton({direction, sectionId, onPress}) {
  const {lang, translate} = usePresentation();
  const isNext = direction === 'next';
  const alignment = {textAlign: isNext ? 'right' : 'left'};
  return (
    <Touchable
      testID={`reader.${direction}`}
      onPress={() => onPress(sectionId)}
      style={[styles.adjacent, isNext && styles.next]}>
      <Icon name={isNext ? 'chevron-right' : 'chevron-left'} color="primary" />
      <View style={styles.adjacentLabels}>
        <Text variant="caption" color="textSecondary" style={alignment}>
          {translate(`reader.${direction}`)}
        </Text>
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
  const {lang, translate} = usePresentation();
  const readDates = getReadDates(useRecord('readLog'), sectionId);
  const isReadToday = readDates.includes(useTodayDate());

  return (
    <View style={styles.footer}>
      <ButtonRow>
        <TextButton
          icon="quiz"
          label={translate('reader.quiz')}
          testID="reader.quiz"
          onPress={() => navigation.navigate('Quiz', {sectionId})}
          style={styles.action}
        />
        <TextButton
          kind={isReadToday ? 'secondary' : 'primary'}
          icon={isReadToday ? 'check-circle' : 'check'}
          label={translate(
            isReadToday ? 'reader.readToday' : 'reader.markAsRead',
          )}
          disabled={isReadToday}
          testID="reader.markAsRead"
          onPress={onMarkAsRead}
          style={[styles.action, styles.undimmed]}
        />
      </ButtonRow>
      {readDates.length > 0 && !isReadToday && (
        <Text variant="caption" color="textSecondary" style={styles.lastRead}>
          {translate('reader.lastRead', {
            date: formatDate(readDates[readDates.length - 1], lang),
          })}
        </Text>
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
