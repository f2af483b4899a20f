import {StyleSheet, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';

import IconButton from '../../components/buttons/IconButton';
import Icon from '../../components/Icon';
import {usePresentation} from '../../components/presentation';
import SectionRow from '../../components/SectionRow';
import Text from '../../components/text/Text';
import {formatDate} from '../../logic/dates/formatDate';
import {getRecordedDate} from '../../logic/dates/storedDates';

const SWIPE_THRESHOLD = 96;

/** A bookmark, removed by a swipe, its icon or an accessibility action. `onRemove` resolves to success. */
export default function BookmarkRow({
  bookmark: {sectionId, createdAt},
  state,
  onPress,
  onRemove,
}) {
  const {colors, lang, translate} = usePresentation();
  const removeLabel = translate('bookmarks.remove');
  const addedText = translate('bookmarks.addedOn', {
    date: formatDate(getRecordedDate(createdAt), lang),
  });

  const renderSwipeBackground = () => (
    <View
      aria-hidden
      style={[
        styles.swipeBackground,
        {backgroundColor: colors.errorContainer},
      ]}>
      <Icon name="delete-outline" color="error" />
      <Text variant="labelSmall" color="error">
        {removeLabel}
      </Text>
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
            details={[addedText]}
            accessibilityActions={[{name: 'remove', label: removeLabel}]}
            onAccessibilityAction={onRemove}
            testID={`bookmarks.section.${sectionId}`}
            onPress={onPress}>
            <Text variant="caption" color="textSecondary">
              {addedText}
            </Text>
          </SectionRow>
        </View>
        <IconButton
          icon="bookmark-remove"
          color="accent"
          label={`${removeLabel}: ${translate('common.section', {sectionId})}`}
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
