import {StyleSheet, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';

import SymbolButton from '../../components/buttons/SymbolButton';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import SectionRow from '../../components/SectionRow';
import StyledText from '../../components/text/StyledText';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {getRecordedDate} from '../../logic/dates/storedDates';

const SWIPE_THRESHOLD = 96;

/** A bookmark, removed by a swipe, its icon or an accessibility action. `onRemove` resolves to success. */
export default function BookmarkRow({
  bookmark: {sectionId, createdAt},
  state,
  onPress,
  onRemove,
}) {
  const {colors, lang, getText} = usePresentation();
  const removeLabel = getText('bookmarks.remove');
  const addedText = getText('bookmarks.addedOn', {
    date: formatDisplayDate(getRecordedDate(createdAt), lang),
  });

  const renderSwipeBackground = () => (
    <View
      aria-hidden
      style={[
        styles.swipeBackground,
        {backgroundColor: colors.errorContainer},
      ]}>
      <Icon name="delete-outline" color="error" />
      <StyledText variant="labelSmall" color="error">
        {removeLabel}
      </StyledText>
    </View>
  );

  async function finishSwipe(_direction, swipeable) {
    if (!(await onRemove())) {
      swipeable.close();
    }
  }

  return (
    <Swipeable
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={renderSwipeBackground}
      onSwipeableOpen={finishSwipe}>
      <View style={[styles.row, {backgroundColor: colors.surface}]}>
        <View style={styles.section}>
          <SectionRow
            sectionId={sectionId}
            state={state}
            accessibilityActions={[{name: 'remove', label: removeLabel}]}
            onAccessibilityAction={onRemove}
            testID={`bookmarks.section.${sectionId}`}
            onPress={onPress}>
            <StyledText variant="caption" color="textSecondary">
              {addedText}
            </StyledText>
          </SectionRow>
        </View>
        <SymbolButton
          icon="bookmark-remove"
          color="accent"
          label={`${removeLabel}: ${getText('common.section', {sectionId})}`}
          testID={`bookmarks.remove.${sectionId}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  section: {flex: 1},
  removeButton: {marginTop: 8, marginRight: 4},
  swipeBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: 20,
  },
});
