import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import Tag from './Tag';
import Text from './text/Text';
import {formatDate} from '../logic/dates/formatDate';
import {getRecordedDate} from '../logic/dates/storedDates';

/** The date of a note after an optional `prefix`, and a tag if the note has unsaved text. */
export default function NoteDate({note, prefix}) {
  const {lang, translate} = usePresentation();
  const dateText = formatDate(getRecordedDate(note.createdAt), lang);
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.date}>
        {prefix ? `${prefix} · ${dateText}` : dateText}
      </Text>
      {note.hasDraft && (
        <Tag tone="accent" label={translate('reflection.draft')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  date: {flexShrink: 1},
});
