import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import Tag from './Tag';
import StyledText from './text/StyledText';
import {formatDisplayDate} from '../logic/dates/formatDisplayDate';
import {getRecordedDate} from '../logic/dates/storedDates';

/** The date of a note after an optional `prefix`, and a tag if the note has unsaved text. */
export default function NoteDate({note, prefix}) {
  const {lang, getText} = usePresentation();
  const dateText = formatDisplayDate(getRecordedDate(note.createdAt), lang);
  return (
    <View style={styles.row}>
      <StyledText variant="caption" color="textSecondary" style={styles.date}>
        {prefix ? `${prefix} · ${dateText}` : dateText}
      </StyledText>
      {note.hasDraft && (
        <Tag tone="accent" label={getText('reflection.draft')} />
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
